import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { facilityList } from '@/components/features/facilities/facilityList'
import { ActionButton } from '@/components/ui/ActionButton'
import { Panel } from '@/components/ui/Panel'
import { SearchSheet } from '@/components/ui/SearchSheet'
import { TitleLine } from '@/components/ui/TitleLine'
import { Typography } from '@/components/ui/Typography'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { AskForAccess } from './AskForAccess'

// An official may have thousands; the rest are in a sheet with search.
const SHOWN_AT_ONCE = 8

export function OwnFacilities(): ReactElement {
  const { facilities, activeFacilityId } = useWorkspaceState(state => state.user)
  const [browsing, setBrowsing] = useState(false)
  const shown = [
    ...facilities.filter(({ id }) => id === activeFacilityId),
    ...facilities.filter(({ id }) => id !== activeFacilityId),
  ].slice(0, SHOWN_AT_ONCE)
  const close = (): void => setBrowsing(false)
  return (
    <Panel title="Linked facilities">
      {shown.map(({ id, name, district }) => (
        <View key={id}>
          <TitleLine
            kind="control"
            title={name}
            tag={id === activeFacilityId ? { label: 'Home facility', tone: 'good' } : undefined}
          />
          <Typography kind="meta" muted>
            {district}
          </Typography>
        </View>
      ))}
      {facilities.length === 0 && (
        <Typography muted>None. Request a link to notify cases.</Typography>
      )}
      {facilities.length > shown.length && (
        <ActionButton
          look="link"
          label={`Show all ${facilities.length}`}
          onPress={() => setBrowsing(true)}
        />
      )}
      <AskForAccess type="link" />
      <AskForAccess type="facility" />
      {browsing && (
        <SearchSheet
          title="Linked facilities"
          {...facilityList(facilities)}
          onPick={close}
          onClose={close}
        />
      )}
    </Panel>
  )
}
