import { describe, expect, it } from 'vitest'
import { returnStands, verdictOn } from '../src'
import { contentWith } from './samples'

const stored = { authorId: 'nurse', version: 2, content: contentWith() }
const edited = contentWith({ notes: 'Rash', patient: { address: 'Behind the school' } })

describe('the version table', () => {
  it('creates a case that it does not hold', () =>
    expect(verdictOn(stored, undefined)).toBe('create'))

  it.each([
    ['another author', { authorId: 'doctor' }, 'foreign'],
    ['a former author', { authorId: 'locum' }, 'propose'],
    ['the current version, unchanged', {}, 'update'],
    ['the current version, edited', { content: edited }, 'update'],
    ['a stale version, unchanged', { version: 0 }, 'repeat'],
    ['a stale version, edited', { version: 1, content: edited }, 'conflict'],
  ])('judges %s', (_, changes, verdict) =>
    expect(verdictOn({ ...stored, ...changes }, { ...stored, formerAuthorIds: ['locum'] })).toBe(
      verdict,
    ),
  )
})

describe('after a restore at time 50, of content that was accepted at 10', () => {
  const restored = { ...stored, acceptedAt: 10 }
  const sent = { ...stored, content: edited, era: 0 }

  it.each([
    ['a later receipt wins', { acceptedAt: 20, resend: true, version: 1 }, 'update'],
    ['an edit of the same content is taken', { acceptedAt: 10, version: 3 }, 'update'],
    ['an earlier receipt undoes nothing', { acceptedAt: 5 }, 'conflict'],
    ['the right version number proves nothing', {}, 'conflict'],
    ['a resend of what is there changes nothing', { ...restored, resend: true, era: 50 }, 'repeat'],
    ['a version learned since then counts', { era: 50 }, 'update'],
    ['a sender that knows no eras is trusted', { era: null }, 'update'],
  ])('%s', (_, changes, verdict) =>
    expect(verdictOn({ ...sent, ...changes }, restored, 50)).toBe(verdict),
  )

  it.each([
    ['that the lost version had answered ends', 15, { acceptedAt: 20, resend: true }, false],
    ['that the sender saw and now answers ends', 15, { acceptedAt: 10 }, false],
    ['that the sender never fetched stands', 15, { acceptedAt: 10, version: 1 }, true],
    ['made since the restore stands', 60, { acceptedAt: 20 }, true],
  ])('a return %s', (_, returnedAt, changes, stands) =>
    expect(returnStands({ ...sent, ...changes }, { ...restored, returnedAt }, 50)).toBe(stands),
  )
})
