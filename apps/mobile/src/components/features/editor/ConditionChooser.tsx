import {
  conditionTerms,
  foldCompact,
  listSearcher,
  valueInWords,
  type Condition,
} from '@mcr/domain'
import type { ReactElement } from 'react'
import { BoundChooser } from '@/components/react-hook-form/BoundChooser'
import { Tag } from '@/components/ui/Tag'
import { useReference } from '@/hooks/useReference'
import { useWorkspaceState } from '@/hooks/useWorkspace'
import { useCaseField } from './CaseField'

function CategoryTag({ category }: Pick<Condition, 'category'>): ReactElement {
  return (
    <Tag
      label={`Category ${category.slice(-1)}`}
      tone={category === 'category1' ? 'danger' : 'neutral'}
    />
  )
}

/** Says why a condition whose name does not hold the typed text was found. */
function matchedSynonym({ name, synonyms }: Condition, typed: string): string | undefined {
  const holdsText = (term: string): boolean => foldCompact(term).includes(foldCompact(typed))
  return holdsText(name) ? undefined : synonyms.find(holdsText)
}

type Order = (first: Condition, second: Condition) => number

const byName: Order = (first, second) => (first.name < second.name ? -1 : 1)
// "TB" must offer the pulmonary kind before the rare ones, whose names are longer.
const plainestFirst: Order = (first, second) => first.name.length - second.name.length

function recentFirst(conditions: Condition[], recentIds: string[], order: Order): Condition[] {
  const rank = ({ id }: Condition): number =>
    recentIds.includes(id) ? recentIds.indexOf(id) : recentIds.length
  return conditions
    .filter(condition => condition.active)
    .sort((first, second) => rank(first) - rank(second) || order(first, second))
}

export function ConditionChooser(): ReactElement {
  const reference = useReference()
  const recentIds = useWorkspaceState(state => state.recentConditionIds)
  const all = recentFirst(reference.conditions, recentIds, byName)
  const search = listSearcher(recentFirst(all, recentIds, plainestFirst), conditionTerms)
  return (
    <BoundChooser
      {...useCaseField('conditionId')}
      title="Notifiable conditions"
      placeholder="Name, short name or ICD-10"
      search={typed => (typed.trim() ? search(typed) : all)}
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
        end: <CategoryTag category={condition.category} />,
      })}
      describe={id => {
        const condition = reference.conditionById(id)
        return {
          text: valueInWords('conditionId', id, reference),
          end: condition && <CategoryTag category={condition.category} />,
        }
      }}
    />
  )
}
