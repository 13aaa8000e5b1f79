import type { ReactElement } from 'react'
import { WorkspaceStack } from '@/components/features/navigation/WorkspaceStack'
import { GateOverWork } from '@/components/features/session/GateOverWork'
import { OutOfSight } from '@/components/ui/OutOfSight'
import { useDeviceState } from '@/hooks/useDevice'

/** A lock or a 401 hides the screens but keeps them, so the user comes back to the same step. */
export default function AppLayout(): ReactElement | null {
  const workspace = useDeviceState(state => state.workspace)
  const gate = useDeviceState(state => state.gate)
  if (!workspace) return null
  return (
    <>
      <OutOfSight hidden={gate !== null}>
        <WorkspaceStack workspace={workspace} />
      </OutOfSight>
      {gate && <GateOverWork gate={gate} />}
    </>
  )
}
