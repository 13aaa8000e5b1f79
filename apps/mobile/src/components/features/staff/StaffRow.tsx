import { momentInWords, type Day } from '@mcr/domain'
import type { StaffMember } from '@mcr/domain/staff'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'
import { space, type Tone } from '@/constants/theme'
import { useToday } from '@/hooks/useDevice'
import { useReference } from '@/hooks/useReference'

export const STATUS_TAGS: Partial<Record<StaffMember['status'], { label: string; tone: Tone }>> = {
  pending: { label: 'Not approved', tone: 'warning' },
  suspended: { label: 'Suspended', tone: 'danger' },
}

export const lastContactOf = ({ lastContactAt }: StaffMember, today: Day): string =>
  lastContactAt ? momentInWords(lastContactAt, today) : 'Never'

export function StaffRow({ member }: { member: StaffMember }): ReactElement {
  const router = useRouter()
  const { facilityById, roleById } = useReference()
  const today = useToday()
  const named = member.facilityIds.flatMap(id => facilityById(id)?.name ?? [])
  const more = member.linkCount - named.length
  const places = [...named, ...(more ? [`${more} ${named.length ? 'more' : 'linked'}`] : [])]
  return (
    <Tappable onPress={() => router.navigate(`/staff/${member.id}`)}>
      <Panel style={styles.card}>
        <TitleLine title={member.fullName} tag={STATUS_TAGS[member.status]} />
        <Typography kind="detail">
          {roleById(member.roleId)?.name} · {places.join(', ') || 'No facility'}
        </Typography>
        <Typography kind="meta" muted>
          Last contact: {lastContactOf(member, today)}
        </Typography>
      </Panel>
    </Tappable>
  )
}

const styles = StyleSheet.create({ card: { gap: space.xs } })
