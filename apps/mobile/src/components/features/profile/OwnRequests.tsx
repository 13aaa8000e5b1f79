import { momentInWords, type AccessRequest } from '@mcr/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { ActionButton } from '@/components/ui/ActionButton'
import { Panel } from '@/components/ui/Panel'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'
import { REQUEST_STATUS, REQUEST_TYPE_LABELS, targetOf } from '@/constants/requestWords'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'

interface Props {
  requests: AccessRequest[]
  /** Given while the server holds older ones. */
  showOlder?: () => void
}

export function OwnRequests({ requests, showOlder }: Props): ReactElement {
  const reference = useReference()
  const today = useToday()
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
        </View>
      ))}
      {showOlder && <ActionButton look="link" label="Show older requests" onPress={showOlder} />}
    </Panel>
  )
}
