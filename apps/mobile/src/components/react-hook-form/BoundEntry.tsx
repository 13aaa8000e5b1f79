import type { ReactElement } from 'react'
import type { FieldValues } from 'react-hook-form'
import { EntryBox, type EntryBoxProps } from '@/components/ui/EntryBox'
import type { Binding } from './useBoundField'
import { useTypedField } from './useTypedField'

export type OwnEntryProps = Omit<
  EntryBoxProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
>

interface Props<Values extends FieldValues> extends Binding<Values>, OwnEntryProps {
  /** True once more typing cannot mend an error, which then shows at once. */
  isWhole?: (typed: string) => boolean
}

export function BoundEntry<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, onAnswer, isWhole, ...entry } = props
  return <EntryBox {...entry} {...useTypedField(props, isWhole)} />
}
