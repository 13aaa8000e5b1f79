import type { PropsWithChildren, ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, palette, radius, space } from '@/constants/theme'
import { useIsWide } from '@/hooks/useIsWide'
import { IconButton } from './IconButton'
import { AboveKeyboard } from './keyboard'
import { Overlay } from './Overlay'
import { ignoringSecondTap } from './Tappable'
import { Typography } from './Typography'

interface Props extends PropsWithChildren {
  title: string
  /** Takes the screen's height whatever it holds, so that rows stay put as a list narrows. */
  tall?: boolean
  onShow?: () => void
  onClose: () => void
}

/** A panel at the foot of a phone, or in the middle of a wide screen. Open for as long as it is rendered. */
export function Sheet({ title, tall, onShow, onClose, children }: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets()
  const wide = useIsWide()
  return (
    <Overlay aria-label={title} onShow={onShow} onRequestClose={onClose}>
      <AboveKeyboard
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.scrim, { paddingTop: top + space.xl }, wide && styles.centred]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={ignoringSecondTap(onClose)}
          style={StyleSheet.absoluteFill}
        />
        <View
          style={[
            styles.sheet,
            tall && styles.tall,
            wide ? styles.dialog : { paddingBottom: bottom },
          ]}
        >
          <View style={styles.head}>
            <Typography kind="heading" role="heading" aria-level={2} style={styles.tall}>
              {title}
            </Typography>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </View>
          {children}
        </View>
      </AboveKeyboard>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    ...column,
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: palette.card,
  },
  centred: { justifyContent: 'center', paddingBottom: space.xl },
  dialog: { maxHeight: 640, borderRadius: radius.dialog, overflow: 'hidden' },
  tall: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
})
