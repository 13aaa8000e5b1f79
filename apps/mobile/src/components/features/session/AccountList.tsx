import type { CachedAccount } from '@mcr/offline'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { radioKeys } from '@/components/ui/radioKeys'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, space } from '@/constants/theme'
import { Initials } from './Initials'

interface Props {
  accounts: CachedAccount[]
  chosen: CachedAccount
  onChoose: (userId: string) => void
}

/** The accounts on this phone. With more than one, the user picks their own. */
export function AccountList({ accounts, chosen, onChoose }: Props): ReactElement {
  if (accounts.length === 1)
    return (
      <View style={styles.row}>
        <Face account={chosen} />
      </View>
    )
  return (
    <View role="radiogroup" aria-label="Account" {...radioKeys} style={styles.list}>
      {accounts.map(account => (
        <Tappable
          key={account.userId}
          role="radio"
          aria-checked={account === chosen}
          onPress={() => onChoose(account.userId)}
          style={styles.row}
        >
          <Face account={account} />
          {account === chosen ? (
            <Icon name="checkmark-circle" size={26} color={palette.accent} />
          ) : (
            <Icon name="ellipse-outline" size={26} color={palette.fieldEdge} />
          )}
        </Tappable>
      ))}
    </View>
  )
}

function Face({ account }: { account: CachedAccount }): ReactElement {
  return (
    <>
      <Initials fullName={account.fullName} />
      <View style={styles.words}>
        <Typography kind="section">{account.fullName}</Typography>
        <Typography kind="meta" muted>
          {account.canUnlock ? account.username : `${account.username} · needs a connection`}
        </Typography>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
})
