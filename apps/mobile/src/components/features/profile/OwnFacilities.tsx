import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { facilityList } from '@/components/features/facilities/facilityList'
import { Action } from '@/components/ui/Action'
import { Panel } from '@/components/ui/Panel'
import { SearchSheet } from '@/components/ui/SearchSheet'
import { TitleLine } from '@/components/ui/TitleLine'
import { Words } from '@/components/ui/Words'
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
          <Words kind="meta" muted>
            {district}
          </Words>
        </View>
      ))}
      {facilities.length === 0 && <Words muted>None. Request a link to notify cases.</Words>}
      {facilities.length > shown.length && (
        <Action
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
