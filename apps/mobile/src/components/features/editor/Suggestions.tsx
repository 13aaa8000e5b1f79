import { valueAt, type FormPath } from '@mcr/domain'
import type { ReactElement } from 'react'
import type { Choice } from '@/components/ui/ChoicePills'
import { Pill, PillRow } from '@/components/ui/Pill'
import { useDraft, useEditor } from '@/hooks/useEditor'

interface Props {
  name: FormPath
  offers: Choice<string>[]
}

/** Pills beneath a text field, each of which types its value into it. */
export function Suggestions({ name, offers }: Props): ReactElement | null {
  const { answer } = useEditor()
  const typed = useDraft(({ values }) => valueAt(values, name))
  if (!offers.length) return null
  return (
    <PillRow>
      {offers.map(({ value, label }) => (
        <Pill
          key={label}
          label={label}
          chosen={value === typed}
          onPress={() => answer(name, value)}
        />
      ))}
    </PillRow>
  )
}
