import { TEXT_LIMITS, type AssigneeChoice, type CaseRecord } from '@mcr/domain'
import { useQuery } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ServerWait } from '@/components/features/connection/ServerWait'
import { EmptyMessage } from '@/components/ui/EmptyMessage'
import { ListRow } from '@/components/ui/ListRow'
import { SearchBox } from '@/components/ui/SearchBox'
import { Sheet } from '@/components/ui/Sheet'
import { Typography } from '@/components/ui/Typography'
import { cacheKeys } from '@/constants/cacheKeys'
import { space } from '@/constants/theme'
import { TYPING_PAUSE_MS, useSettled } from '@/hooks/useSettled'
import { useWorkspace } from '@/hooks/useWorkspace'
import { fetchAssignees } from '@/services/api/decisions'
import { NoteModal } from './NoteModal'
import { useDecision } from './useDecision'

interface Props {
  seen: CaseRecord
  message: string
  /** Given the case if it was reassigned. */
  onClose: (reassigned: CaseRecord | null) => void
}

export function ReassignSheet({ seen, message, onClose }: Props): ReactElement {
  const workspace = useWorkspace()
  const decide = useDecision()
  const [typed, setTyped] = useState('')
  const [chosen, setChosen] = useState<AssigneeChoice>()
  const q = useSettled(typed.trim().slice(0, TEXT_LIMITS.search), TYPING_PAUSE_MS)
  const { data, error, refetch } = useQuery({
    queryKey: [...cacheKeys.serverCase(seen.id), 'assignees', q],
    queryFn: () => fetchAssignees(workspace, seen.id, q),
  })
  const people = data?.items.filter(({ id }) => id !== seen.assigneeId)

  if (chosen)
    return (
      <NoteModal
        open
        title={`Reassign to ${chosen.fullName}?`}
        message={`${seen.assignee.fullName} will no longer have the case. The record still says who first notified it.`}
        confirmLabel="Reassign"
        send={() =>
          decide({
            seen,
            decision: { action: 'reassign', userId: chosen.id },
            words: [`Reassigned to ${chosen.fullName}`, 'Not reassigned'],
          }).then(onClose)
        }
        onClose={() => setChosen(undefined)}
      />
    )
  return (
    <Sheet tall title="Reassign case" onClose={() => onClose(null)}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.head}>
          <Typography muted>{message}</Typography>
          <SearchBox placeholder="Name" value={typed} onChangeText={setTyped} />
          <ServerWait
            purpose="see who can have it"
            waiting={!data}
            error={error}
            retry={() => void refetch()}
          />
        </View>
        {people?.map(person => (
          <ListRow
            key={person.id}
            title={person.fullName}
            detail={[person.roleName, person.jobTitle].filter(Boolean).join(' · ')}
            onPress={() => setChosen(person)}
          />
        ))}
        {people?.length === 0 && (
          <EmptyMessage
            icon="people-outline"
            title="No one found"
            advice="A case can go only to an active user who is linked to its facility."
          />
        )}
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  head: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
})
