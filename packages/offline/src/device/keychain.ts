import type { SecretStore } from '../ports'
import type { Session } from './session'
import type { TimeBelief } from './trustedTime'
import type { Wipe } from './wipe'

export interface Secret<Value> {
  /** Null also when the keychain cannot give the value, as after a restore from a backup. */
  read(): Promise<Value | null>
  write(value: Value): Promise<void>
  /** Rejects unless the value will still be there after a restart. */
  writeDurably(value: Value): Promise<void>
  remove(): Promise<void>
}

/** Whose records a slot holds. It outlasts sign-out. */
export interface SlotOwner {
  userId: string
  username: string
  /** Null once a wipe has begun: the records are beyond reading from that moment. */
  key: string | null
}

/** Sessions are here rather than in storage, so that a full phone can still sign in. */
export interface Keychain {
  /** A keychain cannot be listed, so this says what to remove after a reinstall. */
  slots: Secret<string[]>
  time: Secret<TimeBelief>
  wipes: Secret<Wipe[]>
  /** This and `helpPhone` are what the server last said, since they must also show offline. */
  demo: Secret<boolean>
  helpPhone: Secret<string | null>
  owner(slot: string): Secret<SlotOwner>
  session(slot: string): Secret<Session>
}

const PROBE = 'mcr.probe'

export function openKeychain(secrets: SecretStore): Keychain {
  const secret = <Value>(name: string): Secret<Value> => ({
    read: () =>
      secrets
        .read(name)
        .then(json => JSON.parse(json ?? 'null') as Value | null)
        .catch(() => null),
    write: value => secrets.write(name, JSON.stringify(value)),
    remove: () => secrets.remove(name),

    // A full Android phone reports success for a write that only reached memory. It does report a
    // failed removal, and it saves all secrets in one file, so a removal vouches for the write.
    async writeDurably(value) {
      const json = JSON.stringify(value)
      await secrets.write(name, json)
      await secrets.write(PROBE, name)
      await secrets.remove(PROBE)
      if ((await secrets.read(name)) !== json) throw new Error(`The keychain lost ${name}`)
    },
  })
  return {
    slots: secret('mcr.slots'),
    time: secret('mcr.time'),
    wipes: secret('mcr.wipes'),
    demo: secret('mcr.demo'),
    helpPhone: secret('mcr.helpPhone'),
    owner: slot => secret(`mcr.${slot}.owner`),
    session: slot => secret(`mcr.${slot}.session`),
  }
}
