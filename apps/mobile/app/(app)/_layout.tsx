import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { WorkspaceStack } from '@/components/features/navigation/WorkspaceStack'
import { GateOverWork } from '@/components/features/session/GateOverWork'
import { HiddenContext } from '@/components/ui/Overlay'
import { useDeviceState } from '@/hooks/useDevice'

/** A lock or a 401 hides the screens but keeps them, so the user comes back to the same step. */
export default function AppLayout(): ReactElement | null {
  const workspace = useDeviceState(state => state.workspace)
  const gate = useDeviceState(state => state.gate)
  if (!workspace) return null
  return (
    <>
      <View style={gate ? styles.hidden : styles.shown}>
        <HiddenContext value={gate !== null}>
          <WorkspaceStack workspace={workspace} />
        </HiddenContext>
      </View>
      {gate && <GateOverWork gate={gate} />}
    </>
  )
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
})
