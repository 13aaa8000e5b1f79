import { momentInWords, type AccessRequest } from '@mcr/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'
import { REQUEST_TYPE_LABELS, targetOf } from '@/constants/requestWords'
import { space } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'

export function RequestRow({ request }: { request: AccessRequest }): ReactElement {
  const router = useRouter()
  const reference = useReference()
  const today = useToday()
  return (
    <Tappable onPress={() => router.navigate(`/requests/${request.id}`)}>
      <Panel style={styles.card}>
        <TitleLine
          title={request.requester.fullName}
          tag={{ label: REQUEST_TYPE_LABELS[request.type], tone: 'info' }}
        />
        <Typography kind="detail" muted>
          {targetOf(request, reference)} · {momentInWords(request.createdAt, today)}
        </Typography>
        <Typography kind="detail" numberOfLines={2}>
          {request.justification}
        </Typography>
      </Panel>
    </Tappable>
  )
}

const styles = StyleSheet.create({ card: { gap: space.xs } })
