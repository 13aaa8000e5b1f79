import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { BoundPicker } from '@/components/react-hook-form/BoundPicker'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { choicesOf } from '@/constants/caseFields'
import { space } from '@/constants/theme'
import { useDraft } from '@/hooks/useEditor'
import { CaseEntry, CasePills, useCaseField, useShown } from './CaseFields'
import { FieldPanel } from './FieldPanel'

const ADMISSIONS = [{ value: null, label: 'Not answered' }, ...choicesOf('admission')]

/** Optional extras. They start folded unless one of them has an answer. */
export function MoreDetails(): ReactElement {
  const answered = useDraft(({ values }) =>
    Boolean(values.pregnant ?? values.vaccinated ?? values.admission ?? values.travelHistory),
  )
  const [open, setOpen] = useState(answered)
  const mayBePregnant = useShown('pregnant')
  const admission = useCaseField('admission')
  return (
    <FieldPanel>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[styles.fold, open && styles.open]}
      >
        <Typography kind="section" style={styles.title}>
          More details
        </Typography>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {open && (
        <>
          {mayBePregnant && <CasePills name="pregnant" />}
          <CasePills name="vaccinated" />
          <BoundPicker {...admission} options={ADMISSIONS} />
          <CaseEntry
            name="travelHistory"
            limit="longText"
            multiline
            placeholder="Places and dates"
          />
        </>
      )}
    </FieldPanel>
  )
}

const styles = StyleSheet.create({
  // The card's padding takes the tap too.
  fold: { flexDirection: 'row', alignItems: 'center', margin: -space.lg, padding: space.lg },
  open: { paddingBottom: 10, marginBottom: -10 },
  title: { flex: 1 },
})
