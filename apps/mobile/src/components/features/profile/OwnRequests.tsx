import { momentInWords, type AccessRequest } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Panel } from '@/components/ui/Panel'
import { showSnackbar } from '@/components/ui/showSnackbar'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'
import { REQUEST_STATUS, REQUEST_TYPE_LABELS, targetOf } from '@/constants/requestWords'
import { useCloseRequest } from '@/hooks/useApprovals'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'
import { useServerAccess } from '@/hooks/useServerAccess'
import { useWorkspace } from '@/hooks/useWorkspace'

interface Props {
  requests: AccessRequest[]
  /** Given while the server has older ones. */
  showOlder?: () => void
}

export function OwnRequests({ requests, showOlder }: Props): ReactElement {
  const reference = useReference()
  const today = useToday()
  const access = useServerAccess()
  const [withdrawing, setWithdrawing] = useState<AccessRequest>()
  return (
    <Panel title="Your requests">
      {requests.map(request => (
        <View key={request.id}>
          <TitleLine
            kind="control"
            title={targetOf(request, reference)}
            tag={REQUEST_STATUS[request.status]}
          />
          <Typography kind="meta" muted>
            {REQUEST_TYPE_LABELS[request.type]} · {momentInWords(request.createdAt, today)}
          </Typography>
          {request.reason !== null && <Typography kind="detail">“{request.reason}”</Typography>}
          {request.status === 'pending' && (
            <ActionButton
              look="link"
              label="Withdraw"
              disabled={access !== 'open'}
              onPress={() => setWithdrawing(request)}
              style={styles.withdraw}
            />
          )}
        </View>
      ))}
      {showOlder && <ActionButton look="link" label="Show older requests" onPress={showOlder} />}
      {withdrawing && (
        <WithdrawModal request={withdrawing} onClose={() => setWithdrawing(undefined)} />
      )}
    </Panel>
  )
}

function WithdrawModal({
  request,
  onClose,
}: {
  request: AccessRequest
  onClose: () => void
}): ReactElement {
  const workspace = useWorkspace()
  const reference = useReference()
  const { mutate, isPending, error } = useCloseRequest(request.id)
  function onSuccess(): void {
    onClose()
    showSnackbar('Request withdrawn')
    // The stored user may still say "Pending approval".
    void workspace.refresh()
  }
  return (
    <ConfirmModal
      destructive
      title="Withdraw this request?"
      message={`${REQUEST_TYPE_LABELS[request.type]}: ${targetOf(request, reference)}`}
      confirmLabel="Withdraw request"
      busy={isPending}
      onConfirm={() => mutate({ verb: 'withdraw' }, { onSuccess })}
      onCancel={onClose}
    >
      <ErrorNotice message={error?.message} />
    </ConfirmModal>
  )
}

const styles = StyleSheet.create({ withdraw: { alignSelf: 'flex-start', paddingHorizontal: 0 } })
