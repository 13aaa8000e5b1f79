import {
  CATEGORIES,
  foldCompact,
  foldWords,
  TEXT_LIMITS,
  textField,
  type Category,
  type Condition,
} from '@mcr/domain'
import { checked } from '../checked'
import { OperatorError } from '../OperatorError'
import { optionalCell, readCode, readYesOrNo, saysNothing } from './cells'
import { planImport, type ImportPlan } from './plan'
import type { Table, TableLayout } from './table'

export type ListedCondition = Omit<Condition, 'id'>
type Field = keyof ListedCondition

export const CONDITION_LAYOUT: TableLayout<Field> = {
  headings: {
    name: ['name', 'condition name', 'condition', 'notifiable medical condition', 'disease'],
    category: ['category', 'NMC category'],
    code: ['condition code', 'code'],
    requiresSpecimen: ['requires specimen', 'specimen required'],
    active: ['active'],
    icd10: ['ICD-10', 'ICD-10 code'],
    synonyms: ['synonyms', 'search words'],
    symptoms: ['symptoms', 'usual symptoms'],
  },
  required: ['name', 'category'],
}

const nameRule = textField(TEXT_LIMITS.shortText)
const icd10Rule = textField(TEXT_LIMITS.identifier)
const listRule = textField(TEXT_LIMITS.longText)

function readCategory(written = ''): Category {
  const number = Number(written.replace(/^cat(egory)?\W*/i, '').replace(',', '.'))
  const category = CATEGORIES[number - 1]
  if (!category) throw new OperatorError(`The category must be 1, 2, 3 or 4, not "${written}"`)
  return category
}

const readList = (label: string, written: string): string[] =>
  checked(label, listRule, written)
    .split(/[|;,]/)
    .map(item => item.trim())
    .filter(Boolean)

function derivedCode(name: string): string {
  const words = foldWords(name).join('-').toUpperCase()
  if (words.length > TEXT_LIMITS.identifier || !/^[\w-]+$/.test(words))
    throw new OperatorError('No code can be made from this name. Give one in a "code" column')
  return words
}

/** A condition is known by its code. A row with no code is known by its name. */
export function planConditions(
  table: Table<Field>,
  conditions: Condition[],
): ImportPlan<ListedCondition & { id?: string }> {
  const byCode = new Map(conditions.map(condition => [condition.code, condition]))
  const codeOfName = new Map(conditions.map(({ name, code }) => [foldCompact(name), code]))

  return planImport(table, 'name', values => {
    const name = checked('Name', nameRule, values.name)
    if (saysNothing(name)) throw new OperatorError('No condition name')
    const category = readCategory(values.category)
    const namesakeCode = codeOfName.get(foldCompact(name))
    const code = optionalCell(values.code, null, readCode) ?? namesakeCode ?? derivedCode(name)
    if (namesakeCode && namesakeCode !== code)
      throw new OperatorError(`This name already has the code ${namesakeCode}, not ${code}`)
    const stored = byCode.get(code)
    const laboratoryOnly = category === 'category3' || category === 'category4'
    const item = {
      ...stored,
      code,
      name,
      category,
      requiresSpecimen:
        readYesOrNo('Requires specimen', values.requiresSpecimen) ??
        stored?.requiresSpecimen ??
        laboratoryOnly,
      active: readYesOrNo('Active', values.active) ?? stored?.active ?? true,
      icd10: optionalCell(values.icd10, stored?.icd10, icd => checked('ICD-10', icd10Rule, icd)),
      synonyms:
        optionalCell(values.synonyms, stored?.synonyms, list => readList('Synonyms', list)) ?? [],
      symptoms:
        optionalCell(values.symptoms, stored?.symptoms, list => readList('Symptoms', list)) ?? [],
    }
    codeOfName.set(foldCompact(name), code)
    return { item, stored, key: code }
  })
}
