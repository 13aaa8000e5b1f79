import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { WorkspaceStack } from '@/components/features/navigation/WorkspaceStack'
import { GateOverWork } from '@/components/features/session/GateOverWork'
import { OutOfSight } from '@/components/ui/OutOfSight'
import { HiddenContext } from '@/components/ui/Overlay'
import { useDeviceState } from '@/hooks/useDevice'

/** A lock or a 401 hides the screens but keeps them, so the user comes back to the same step. */
export default function AppLayout(): ReactElement | null {
  const workspace = useDeviceState(state => state.workspace)
  const gate = useDeviceState(state => state.gate)
  if (!workspace) return null
  return (
    <>
      <OutOfSight keepsViews hidden={gate !== null} style={styles.screens}>
        <HiddenContext value={gate !== null}>
          <WorkspaceStack workspace={workspace} />
        </HiddenContext>
      </OutOfSight>
      {gate && <GateOverWork gate={gate} />}
    </>
  )
}

const styles = StyleSheet.create({ screens: { flex: 1 } })
