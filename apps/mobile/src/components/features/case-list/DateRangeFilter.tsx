import { zodResolver } from '@hookform/resolvers/zod'
import { readTypedDate, shortDay, typedDateOf, type Day } from '@mcr/domain'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { BoundDay } from '@/components/react-hook-form/BoundDay'
import { ChoiceChip } from '@/components/ui/FilterChip'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { useToday } from '@/hooks/useDevice'
import type { CaseFilter } from '@/utils/caseFilter'

type DayRange = Pick<CaseFilter, 'from' | 'to'>

interface Props {
  range: DayRange
  onChange: (range: DayRange) => void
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

function rangeInWords({ from, to }: DayRange): string | undefined {
  if (from && to) return from === to ? shortDay(from) : `${shortDay(from)} to ${shortDay(to)}`
  return from ? `From ${shortDay(from)}` : to && `Up to ${shortDay(to)}`
}

function RangeQuestion({
  range,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(rangeSchema(useToday())),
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
      <BoundDay control={control} name="from" label="From" optional />
      <BoundDay control={control} name="to" label="To" optional />
    </ConfirmModal>
  )
}

export function DateRangeFilter({ range, onChange }: Props): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <>
      <ChoiceChip
        name="Dates"
        chosen={rangeInWords(range)}
        onPress={() => setOpen(true)}
        onClear={() => onChange({ from: undefined, to: undefined })}
      />
      {open && <RangeQuestion range={range} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  )
}
