import type { Facility } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { facilityList } from '@/components/features/facilities/facilityList'
import { ActionButton } from '@/components/ui/ActionButton'
import { SearchSheet } from '@/components/ui/SearchSheet'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'

// An official may have thousands; the rest are in a sheet with search.
const SHOWN_AT_ONCE = 8

interface Props {
  /** Heads the sheet. */
  title: string
  facilities: Facility[]
  homeId?: string
}

export function FacilityLines({ title, facilities, homeId }: Props): ReactElement {
  const [browsing, setBrowsing] = useState(false)
  const close = (): void => setBrowsing(false)
  return (
    <>
      {facilities.slice(0, SHOWN_AT_ONCE).map(({ id, name, district, active }) => (
        <View key={id}>
          <TitleLine
            kind="control"
            title={name}
            tag={id === homeId ? { label: 'Home facility', tone: 'good' } : undefined}
          />
          <Typography kind="meta" muted>
            {active ? district : `${district} · Closed`}
          </Typography>
        </View>
      ))}
      {facilities.length > SHOWN_AT_ONCE && (
        <ActionButton
          look="link"
          label={`Show all ${facilities.length}`}
          onPress={() => setBrowsing(true)}
        />
      )}
      {browsing && (
        <SearchSheet title={title} {...facilityList(facilities)} onPick={close} onClose={close} />
      )}
    </>
  )
}
