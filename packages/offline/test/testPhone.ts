import { setImmediate } from 'node:timers/promises'
import { blankCaseForm, dayOf, typedDateOf, type CaseForm } from '@mcr/domain'
import { createDevice, type Announcement, type DeviceOptions, type Transport } from '../src'
import { fakeClock, memorySecrets, memoryStorage } from '../src/testing'
import { aesCryptography } from './aesCryptography'

/** Storage and cryptography here never leave the main thread, so one turn finishes their work. */
export const idle = (): Promise<void> => setImmediate()

const never = (): Promise<never> => new Promise(() => undefined)

const WRITES = ['setItem', 'multiRemove', 'write', 'remove']

/** A phone's hardware, on which the app can be launched, killed and launched again. */
export function createTestPhone(transport: Transport, start: number, newId?: () => string) {
  const storage = memoryStorage()
  const secrets = memorySecrets()
  const clock = fakeClock(start)
  const cryptography = aesCryptography(newId)
  const announcements: Announcement[] = []
  const wiped: string[] = []
  let life = { alive: false, writesLeft: Infinity }

  /** Once the app is dead, nothing that it asks for happens, and nothing is ever answered. */
  function mortal<Port extends object>(port: Port): Port {
    const own = life
    return new Proxy(port, {
      get:
        (_, method: string) =>
        async (...given: unknown[]) => {
          if (WRITES.includes(method) && own.writesLeft-- <= 0) own.alive = false
          if (!own.alive) return never()
          return (port as any)[method](...given).finally(() => own.alive || never())
        },
    })
  }

  return {
    storage,
    secrets,
    clock,
    cryptography,
    announcements,
    wiped,
    isAlive: () => life.alive,
    kill: () => void (life.alive = false),
    killAfterWrites: (count: number) => void (life.writesLeft = count),

    /** Kills the app if it runs, and gives a new one that has not started yet. */
    launch(overrides: Partial<DeviceOptions> = {}) {
      life.alive = false
      const own = (life = { alive: true, writesLeft: Infinity })
      return createDevice({
        storage: mortal(storage),
        secrets: mortal(secrets),
        transport: mortal(transport),
        cryptography,
        clock: { ...clock, after: (wait, call) => clock.after(wait, () => own.alive && call()) },
        announce: announcement => void (own.alive && announcements.push(announcement)),
        onWipe: async userId => void wiped.push(userId),
        ...overrides,
      })
    },
  }
}

export type TestPhone = ReturnType<typeof createTestPhone>

export interface FormChoices {
  facilityId: string
  conditionId: string
  patientId: string
  surname: string
  now: number
}

export function validForm(choices: FormChoices): CaseForm {
  const blank = blankCaseForm(choices.facilityId, choices.patientId)
  return {
    ...blank,
    conditionId: choices.conditionId,
    diagnosisDate: typedDateOf(dayOf(choices.now)),
    specimenTaken: false,
    patient: {
      ...blank.patient,
      surname: choices.surname,
      sex: 'female',
      dateOfBirth: '14/03/1990',
    },
  }
}
