import type { SecretStore } from '../ports'
import type { Session } from './session'
import type { TimeBelief } from './trustedTime'

export interface Secret<Value> {
  /** Null also when the keychain cannot give the value, as after a restore from a backup. */
  read(): Promise<Value | null>
  write(value: Value): Promise<void>
  remove(): Promise<void>
}

/** Whose records a slot holds. It outlasts sign-out. */
export interface SlotOwner {
  userId: string
  username: string
  /** Null once a wipe has begun: the records are beyond reading from that moment. */
  key: string | null
}

/** Sessions are here rather than in storage, so that a full phone can still sign in and out. */
export interface Keychain {
  /** A keychain cannot be listed, so this says what to remove after a reinstall. */
  slots: Secret<string[]>
  time: Secret<TimeBelief>
  notice: Secret<string>
  /** Whether the server last said that it is a demo, which must also show offline. */
  demo: Secret<boolean>
  owner(slot: string): Secret<SlotOwner>
  session(slot: string): Secret<Session>
}

export function openKeychain(secrets: SecretStore): Keychain {
  const secret = <Value>(name: string): Secret<Value> => ({
    read: () =>
      secrets
        .read(`mcr.${name}`)
        .then(json => JSON.parse(json ?? 'null') as Value | null)
        .catch(() => null),
    write: value => secrets.write(`mcr.${name}`, JSON.stringify(value)),
    remove: () => secrets.remove(`mcr.${name}`),
  })
  return {
    slots: secret('slots'),
    time: secret('time'),
    notice: secret('notice'),
    demo: secret('demo'),
    owner: slot => secret(`${slot}.owner`),
    session: slot => secret(`${slot}.session`),
  }
}
