import type { ReactElement } from 'react'
import { Fact } from '@/components/ui/Fact'
import { Notice } from '@/components/ui/Notice'
import { Panel } from '@/components/ui/Panel'
import { whatRoleSees } from '@/constants/requestWords'
import { useReference } from '@/hooks/useReference'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { device } from '@/lib/device'
import { AskForAccess } from './AskForAccess'

export function OwnRole(): ReactElement {
  const { role, nextRoleId, requestedRoleId } = useWorkspaceState(state => state.user)
  const { roleById } = useReference()
  const comingId = nextRoleId ?? requestedRoleId
  const coming = (comingId && roleById(comingId)?.name) ?? 'Your new role'
  return (
    <Panel title="Role">
      <Fact label="Current role" value={role.name} />
      <Fact label="You see" value={whatRoleSees(role)} />
      {comingId && (
        <Notice
          tone="warning"
          icon="time-outline"
          title="Pending approval"
          message={
            nextRoleId
              ? `${coming} is granted, and starts when you sign in again.`
              : `${coming} is asked for, and waits for an approver.`
          }
          action={
            nextRoleId ? { label: 'Sign in again', onPress: () => device.askToSignIn() } : undefined
          }
        />
      )}
      <AskForAccess wanted="role" />
    </Panel>
  )
}
