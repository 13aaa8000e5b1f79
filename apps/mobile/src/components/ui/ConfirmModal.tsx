import type { PropsWithChildren, ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { palette, radius, space } from '@/constants/theme'
import { ActionButton } from './ActionButton'
import { ActionRow } from './ActionRow'
import { AboveKeyboard } from './keyboard'
import { Overlay } from './Overlay'
import { Typography } from './Typography'

interface Props extends PropsWithChildren {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  busy?: boolean
  onConfirm: () => void
  onCancel: () => void
}

/** A centred dialog, open for as long as it is rendered. Children sit above its buttons. */
export function ConfirmModal(props: Props): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', onCancel } = props
  return (
    <Overlay aria-label={title} onRequestClose={onCancel}>
      <AboveKeyboard behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={styles.dialog}>
            <Typography kind="heading" role="heading" aria-level={2}>
              {title}
            </Typography>
            {message !== undefined && <Typography muted>{message}</Typography>}
            {props.children}
            <ActionRow>
              <ActionButton grow look="quiet" label={cancelLabel} onPress={onCancel} />
              <ActionButton
                grow
                look={props.destructive ? 'danger' : 'main'}
                label={confirmLabel}
                busy={props.busy}
                onPress={props.onConfirm}
              />
            </ActionRow>
          </View>
        </ScrollView>
      </AboveKeyboard>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 420,
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.dialog,
    backgroundColor: palette.card,
  },
})
