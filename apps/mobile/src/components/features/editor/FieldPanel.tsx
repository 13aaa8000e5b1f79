import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { Panel } from '@/components/ui/Panel'

/** A card of fields, which need more air between them than lines of text. */
export function FieldPanel(props: ComponentProps<typeof Panel>): ReactElement {
  return <Panel {...props} style={styles.fields} />
}

const styles = StyleSheet.create({ fields: { gap: 10 } })
