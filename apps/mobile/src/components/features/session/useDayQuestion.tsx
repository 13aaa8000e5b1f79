import { dayOf, longDay, readTypedDate, type Day } from '@mcr/domain'
import { useState, type ReactElement, type ReactNode } from 'react'
import { ActionButton } from '@/components/ui/ActionButton'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { DayEntry } from '@/components/ui/DayEntry'
import { useToday } from '@/hooks/useDevice'
import { device } from '@/lib/device'

interface Question {
  days: Day[]
  onAnswer: (today: Day) => void
}

interface DayQuestion {
  /** Calls back at once, or after the user's answer while the phone is unsure which day it is. */
  withToday: (onAnswer: Question['onAnswer']) => void
  /** The dialog. Render it in place: iOS shows one dialog over another only if it is inside it. */
  dayQuestion: ReactNode
}

export function useDayQuestion(): DayQuestion {
  const [question, setQuestion] = useState<Question | null>(null)
  return {
    withToday(onAnswer) {
      const days = device.possibleDays()
      if (days.length) setQuestion({ days, onAnswer })
      else onAnswer(dayOf(device.now()))
    },
    dayQuestion: question && <DayDialog {...question} onClose={() => setQuestion(null)} />,
  }
}

function DayDialog({ days, onAnswer, onClose }: Question & { onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState('')
  const [error, setError] = useState<string>()
  const reading = readTypedDate(typed, useToday(), 'event')

  function answer(today: Day): void {
    device.confirmDay(today)
    onClose()
    onAnswer(today)
  }

  return (
    <ConfirmModal
      title="Which day is it today?"
      message="This phone's clock looks wrong, so the app cannot tell."
      confirmLabel="Use this day"
      onConfirm={() =>
        reading.day ? answer(reading.day) : setError(reading.error ?? 'Tap a day, or type one')
      }
      onCancel={onClose}
    >
      {days.map(day => (
        <ActionButton key={day} look="quiet" label={longDay(day)} onPress={() => answer(day)} />
      ))}
      <DayEntry
        label="Another day"
        value={typed}
        hint={reading.day ? longDay(reading.day) : undefined}
        error={reading.day ? undefined : error}
        onChangeText={setTyped}
        chosen={reading.day}
        onPick={answer}
      />
    </ConfirmModal>
  )
}
