import { conditionTerms, foldCompact, listSearcher, type Condition } from '@mcr/domain'
import type { ReactElement } from 'react'
import { BoundChooser } from '@/components/react-hook-form/BoundChooser'
import { Tag } from '@/components/ui/Tag'
import { valueInWords } from '@/constants/caseFields'
import { useReference } from '@/hooks/useReference'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { useCaseField } from './CaseFields'

const categoryTag = ({ category }: Condition): ReactElement => (
  <Tag
    label={`Category ${category.slice(-1)}`}
    tone={category === 'category1' ? 'danger' : 'neutral'}
  />
)

/** Says why a condition whose name does not hold the typed text was found. */
function matchedSynonym({ name, synonyms }: Condition, typed: string): string | undefined {
  const holdsText = (term: string): boolean => foldCompact(term).includes(foldCompact(typed))
  return holdsText(name) ? undefined : synonyms.find(holdsText)
}

function recentFirst(conditions: Condition[], recentIds: string[]): Condition[] {
  const rank = ({ id }: Condition): number =>
    recentIds.includes(id) ? recentIds.indexOf(id) : recentIds.length
  return conditions
    .filter(condition => condition.active)
    .sort((first, second) => rank(first) - rank(second) || (first.name < second.name ? -1 : 1))
}

export function ConditionChooser(): ReactElement {
  const reference = useReference()
  const recentIds = useWorkspaceState(state => state.recentConditionIds)
  const search = listSearcher(recentFirst(reference.conditions, recentIds), conditionTerms)
  return (
    <BoundChooser
      {...useCaseField('conditionId')}
      title="Notifiable conditions"
      placeholder="Name, short name or ICD-10"
      search={search}
      keyOf={condition => condition.id}
      faceOf={(condition, typed) => ({
        title: condition.name,
        detail: [
          recentIds.includes(condition.id) && 'Recent',
          matchedSynonym(condition, typed),
          condition.icd10,
        ]
          .filter(Boolean)
          .join(' · '),
        end: categoryTag(condition),
      })}
      describe={id => {
        const condition = reference.conditionById(id)
        return {
          text: valueInWords('conditionId', id, reference),
          end: condition && categoryTag(condition),
        }
      }}
    />
  )
}
