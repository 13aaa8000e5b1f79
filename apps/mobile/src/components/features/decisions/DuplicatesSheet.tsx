import type { CaseRecord, ServerCase } from '@mcr/domain'
import { ShownError } from '@mcr/offline'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { FindBox } from '@/components/features/case-list/CaseListParts'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { ActionButton } from '@/components/ui/ActionButton'
import { ActionRow } from '@/components/ui/ActionRow'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Sheet } from '@/components/ui/Sheet'
import { Typography } from '@/components/ui/Typography'
import { cacheKeys } from '@/constants/cacheKeys'
import { space } from '@/constants/theme'
import { TYPING_PAUSE_MS, useSettled } from '@/hooks/useSettled'
import { useWorkspace } from '@/hooks/useWorkspace'
import { fetchCases } from '@/services/api/cases'
import { fetchDuplicates } from '@/services/api/decisions'
import { SideBySide } from './SideBySide'
import { useDecision } from './useDecision'

const MOST_FOUND = 5

interface Props {
  seen: CaseRecord
  onClose: () => void
}

/** Sets a case beside its likely duplicates, or beside any case that the official looks up. */
export function DuplicatesSheet({ seen, onClose }: Props): ReactElement {
  const workspace = useWorkspace()
  const [typed, setTyped] = useState('')
  const q = useSettled(typed.trim(), TYPING_PAUSE_MS)
  const { data, error, refetch } = useQuery({
    queryKey: [...cacheKeys.serverCase(seen.id), 'duplicates', q],
    queryFn: () =>
      q ? fetchCases(workspace, { q, limit: MOST_FOUND }) : fetchDuplicates(workspace, seen.id),
    gcTime: 0,
  })
  const others = data?.items.filter(({ id }) => id !== seen.id)
  return (
    <Sheet tall title="Are these the same case?" onClose={onClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.stack}>
        <Typography kind="detail" muted>
          Keep one to be counted, with a death on either. The other is marked as its duplicate, and
          can still be read.
        </Typography>
        <FindBox typed={typed} setTyped={setTyped} />
        <ServerWait
          purpose="see the other case"
          waiting={!data}
          error={error}
          retry={() => void refetch()}
        />
        {others?.map(other => (
          <Pair key={other.id} seen={seen} other={other} onClose={onClose} />
        ))}
        {others?.length === 0 && (
          <EmptyMessage
            icon="copy-outline"
            title={q ? 'No other case found' : 'No likely duplicate at your facilities'}
            advice="Find the other case by its reference or its patient's name."
          />
        )}
      </ScrollView>
    </Sheet>
  )
}

function Pair({ seen, other, onClose }: Props & { other: ServerCase }): ReactElement {
  const decide = useDecision()
  const { mutate, isPending, error } = useMutation({
    mutationFn: ([kept, duplicate]: [ServerCase, ServerCase]) =>
      decide({
        seen: duplicate,
        decision: { action: 'classify', classification: 'duplicate', duplicateOf: kept.id },
        words: [`${duplicate.reference} is marked as a duplicate`, 'Not marked'],
      }),
    onSuccess: onClose,
  })
  return (
    <>
      <SideBySide cases={[seen, other]} />
      <ErrorNotice
        message={(error instanceof ShownError && error.fields.duplicateOf) || error?.message}
      />
      <ActionRow>
        <ActionButton
          grow
          look="quiet"
          label="Keep this case"
          disabled={isPending}
          onPress={() => mutate([seen, other])}
        />
        <ActionButton
          grow
          look="quiet"
          label="Keep the other"
          disabled={isPending}
          onPress={() => mutate([other, seen])}
        />
      </ActionRow>
    </>
  )
}

const styles = StyleSheet.create({
  stack: { gap: space.md, padding: space.lg, paddingTop: 0 },
})
