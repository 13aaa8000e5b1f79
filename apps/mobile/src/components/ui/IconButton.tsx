import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Icon, type IconName } from './Icon'
import { Tappable, type TappableProps } from './Tappable'

interface Props extends TappableProps {
  label: string
  icon: IconName
}

/** A button that is only an icon. */
export function IconButton({ label, icon, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} {...rest} style={styles.action}>
      <Icon name={icon} />
    </Tappable>
  )
}

const styles = StyleSheet.create({ action: { alignItems: 'center' } })
