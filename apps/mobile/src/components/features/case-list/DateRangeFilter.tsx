import { zodResolver } from '@hookform/resolvers/zod'
import { addToDay, readTypedDate, typedDateOf, type CaseFilter, type Day } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { BoundDay } from '@/components/react-hook-form/BoundDay'
import { Chip, ChoiceChip, FilterChips } from '@/components/ui/FilterChip'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { useToday } from '@/hooks/useDevice'
import { rangeInWords } from './filterWords'

type DayRange = Pick<CaseFilter, 'from' | 'to'>

interface Props {
  range: DayRange
  onChange: (range: DayRange) => void
  required?: boolean
}

function rangeSchema(today: Day): z.ZodType<DayRange, { from: string; to: string }> {
  const typedDay = z.string().transform((typed, context) => {
    const { day, error } = readTypedDate(typed, today, 'event')
    if (error) context.addIssue(error)
    return day ?? undefined
  })
  return z
    .object({ from: typedDay, to: typedDay })
    .refine(({ from, to }) => !from || !to || from <= to, {
      path: ['to'],
      error: 'Must be on or after the first date',
    })
}

/** Each ends today. */
const periodsOf = (today: Day): { label: string; from: Day }[] => [
  { label: 'Last 7 days', from: addToDay(today, -6) },
  { label: 'Last 4 weeks', from: addToDay(today, -27) },
  { label: 'Last 12 weeks', from: addToDay(today, -83) },
  { label: 'Last 12 months', from: addToDay(addToDay(today, -1, 'year'), 1) },
]

const periodNameOf = (range: DayRange, today: Day): string | undefined =>
  periodsOf(today).find(({ from }) => from === range.from && today === range.to)?.label

function RangeModal({ range, onChange, onClose }: Props & { onClose: () => void }): ReactElement {
  const today = useToday()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rangeSchema(today)),
    defaultValues: { from: typedDateOf(range.from ?? null), to: typedDateOf(range.to ?? null) },
  })
  const apply = (chosen: DayRange): void => {
    onChange(chosen)
    onClose()
  }
  return (
    <ConfirmModal
      title="Diagnosis date"
      confirmLabel="Apply"
      onConfirm={() => void handleSubmit(apply)()}
      onCancel={onClose}
    >
      <FilterChips>
        {periodsOf(today).map(({ label, from }) => (
          <Chip
            key={label}
            label={label}
            active={label === periodNameOf(range, today)}
            onPress={() => apply({ from, to: today })}
          />
        ))}
      </FilterChips>
      <BoundDay control={control} name="from" label="From" optional />
      <BoundDay control={control} name="to" label="To" optional />
    </ConfirmModal>
  )
}

export function DateRangeFilter({ range, onChange, required }: Props): ReactElement {
  const [open, setOpen] = useState(false)
  const today = useToday()
  return (
    <>
      <ChoiceChip
        name="Dates"
        chosen={periodNameOf(range, today) ?? rangeInWords(range.from, range.to)}
        onPress={() => setOpen(true)}
        onClear={required ? undefined : () => onChange({ from: undefined, to: undefined })}
      />
      {open && <RangeModal range={range} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  )
}
