import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react'
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native'
import { palette, size, space } from '@/constants/theme'
import { bareInput, fieldBox } from './FieldFrame'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import type { Focusable } from './useFocusTarget'

interface Props extends Pick<TextInputProps, 'placeholder' | 'autoFocus' | 'onSubmitEditing'> {
  value: string
  onChangeText: (typed: string) => void
  ref?: Ref<Focusable>
}

export function SearchBox({ ref, ...rest }: Props): ReactElement {
  const input = useRef<TextInput>(null)
  const [focused, setFocused] = useState(false)
  const focus = (): void => input.current?.focus()
  useImperativeHandle(ref, () => ({ focus }))
  return (
    <View style={[fieldBox(undefined, focused), styles.box]}>
      <Icon name="search-outline" size={20} />
      <TextInput
        ref={input}
        aria-label="Search"
        accessibilityHint={rest.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={palette.secondary}
        cursorColor={palette.accent}
        {...rest}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {rest.value !== '' && (
        <IconButton
          label="Clear"
          icon="close-circle"
          onPress={() => {
            rest.onChangeText('')
            focus()
          }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { minHeight: size.target, paddingLeft: space.md },
  input: {
    ...bareInput,
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.sm,
  },
})
