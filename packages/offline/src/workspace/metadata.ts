import { RECORDS } from '../store/layout'
import type { Vault } from '../store/vault'
import { oneRunAtATime, succeeds } from '../mutex'
import type { ReassignedNotice } from '../types'

/** Small facts that are good to keep and harmless to lose. */
export interface Metadata {
  lastSentAt: number | null
  /** The highest order given, so that the counter goes on after the queue has emptied. */
  lastOrder: number
  recentConditionIds: string[]
  /** How many waiting cases the last "Sign in to send" told of. */
  remindedOf: number
  reassigned: ReassignedNotice[]
}

export interface MetadataStore {
  read(): Metadata
  update(changes: Partial<Metadata>): Promise<unknown>
}

const NO_METADATA: Metadata = {
  lastSentAt: null,
  lastOrder: 0,
  recentConditionIds: [],
  remindedOf: 0,
  reassigned: [],
}

export async function openMetadata(
  vault: Vault,
  onChange: (metadata: Metadata) => void,
): Promise<MetadataStore> {
  let metadata = { ...NO_METADATA, ...(await vault.read<Metadata>(RECORDS.metadata)) }
  const save = oneRunAtATime(() => succeeds(vault.write(RECORDS.metadata, metadata)))
  onChange(metadata)
  return {
    read: () => metadata,
    update(changes) {
      metadata = { ...metadata, ...changes }
      onChange(metadata)
      return save()
    },
  }
}
