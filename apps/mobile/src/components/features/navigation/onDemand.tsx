import { useQuery } from '@tanstack/react-query'
import type { ComponentType, ReactElement, ReactNode } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { LoadingRows } from '@/components/ui/LoadingRows'
import { Page } from '@/components/ui/Page'
import { PageScroll } from '@/components/ui/PageScroll'
import { useDeviceState } from '@/hooks/useDevice'
import { useGoBack } from '@/hooks/useGoBack'
import { DeadEnd } from './DeadEnd'

export interface CodeWait {
  failed: boolean
  retry: () => void
}

type Load<Props> = () => Promise<ComponentType<Props>>

const RETRY_EVERY_MS = 10_000
let partsMade = 0

/**
 * A component whose code a browser fetches when it is first shown, which keeps the officials'
 * screens out of a nurse's first load. `Waiting` stands in for it until then.
 */
export function onDemandPart<Props extends object>(
  load: Load<Props>,
  Waiting?: ComponentType<NoInfer<Props> & CodeWait>,
): ComponentType<Props> {
  const queryKey = ['code', partsMade++]
  return function OnDemand(props: Props): ReactNode {
    const online = useDeviceState(state => state.online)
    const code = useQuery({
      queryKey,
      queryFn: load,
      staleTime: Infinity,
      gcTime: Infinity,
      refetchInterval: ({ state }) => online && !state.data && RETRY_EVERY_MS,
    })
    if (code.data) return <code.data {...props} />
    const failed = code.errorUpdateCount > 0
    return Waiting && <Waiting {...props} failed={failed} retry={() => void code.refetch()} />
  }
}

/** The same for a whole screen. */
export const onDemand = <Props extends object>(load: Load<Props>): ComponentType<Props> =>
  onDemandPart(load, ScreenWait)

function ScreenWait({ failed, retry }: CodeWait): ReactElement {
  const goBack = useGoBack()
  if (!failed)
    return (
      <Page>
        <PageScroll>
          <LoadingRows />
        </PageScroll>
      </Page>
    )
  return (
    <DeadEnd
      icon="cloud-download-outline"
      title="This screen could not be loaded"
      advice="It needs a connection to the server. You can still capture cases."
    >
      <ActionButton label="Try again" onPress={retry} />
      <ActionButton look="link" label="Back" onPress={goBack} />
    </DeadEnd>
  )
}
