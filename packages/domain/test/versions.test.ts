import { describe, expect, it } from 'vitest'
import { differingPaths, isLikelyDuplicate, NAME_NOT_KNOWN, verdictOn } from '../src'
import { conditions, contentWith, idOf, type FormChanges } from './samples'

describe('the version table', () => {
  const held = { authorId: 'nurse', version: 2, content: contentWith() }
  const edited = contentWith({ notes: 'Rash', patient: { address: 'Behind the school' } })

  it('creates a case that it does not hold', () =>
    expect(verdictOn(held, undefined)).toBe('create'))

  it.each([
    [{ authorId: 'doctor' }, 'foreign'],
    [{}, 'update'],
    [{ content: edited }, 'update'],
    [{ version: 0 }, 'repeat'],
    [{ version: 1, content: edited }, 'conflict'],
  ])('judges change %#', (changes, verdict) =>
    expect(verdictOn({ ...held, ...changes }, held)).toBe(verdict),
  )

  it('names the fields that differ', () => {
    expect(differingPaths(held.content, edited)).toEqual(['patient.address', 'notes'])
  })
})

describe('a likely duplicate', () => {
  const patient = {
    firstName: 'Zoë',
    idType: 'passport' as const,
    idNumber: 'FN1',
    folderNumber: 'A-1',
  }
  const stranger = { surname: 'Other', dateOfBirth: '1/1/2000' }

  it.each<[FormChanges, boolean]>([
    [{ patient: { ...stranger, idType: 'passport', idNumber: 'fn 1' } }, true],
    [{ patient: { ...stranger, folderNumber: 'a1' } }, true],
    [{ patient: { ...stranger, folderNumber: 'a1' }, facilityId: idOf(101) }, false],
    [{ patient: { surname: 'ZOE', firstName: 'mokoena' } }, true],
    [{ patient: { firstName: 'Zoë', dateOfBirth: '15/3/1990' } }, false],
    [{ patient, diagnosisDate: '7/12/2026' }, true],
    [{ patient, diagnosisDate: '6/12/2026' }, false],
    [{ patient, conditionId: conditions.rubella.id }, false],
  ])('%j: %s', (changes, expected) => {
    expect(isLikelyDuplicate(contentWith({ patient }), contentWith(changes))).toBe(expected)
  })

  it('is never found by a name that is not known', () => {
    const unidentified = contentWith({ patient: { surname: NAME_NOT_KNOWN } })
    expect(isLikelyDuplicate(unidentified, unidentified)).toBe(false)
  })
})
