import type { Vault } from './vault'

/** Keeps each part far below the 2 MB that Android allows a value. */
const ITEMS_PER_PART = 1000

export interface LongList<Head, Item> {
  head: Head
  items: Item[]
}

interface Index<Head> {
  head: Head
  generation: number
  parts: number
}

const partNames = (name: string, { generation, parts }: Index<unknown>): string[] =>
  Array.from({ length: parts }, (_, part) => `${name}.${generation}.${part}`)

/** The whole list or nothing. */
export async function readLongList<Head, Item>(
  vault: Vault,
  name: string,
): Promise<LongList<Head, Item> | undefined> {
  const index = await vault.read<Index<Head>>(name)
  if (!index) return undefined
  const parts = await Promise.all(partNames(name, index).map(part => vault.read<Item[]>(part)))
  return parts.every(part => part !== undefined)
    ? { head: index.head, items: parts.flat() }
    : undefined
}

/** The index is written last, so a crash leaves the old list or the new one. */
export async function writeLongList<Head, Item>(
  vault: Vault,
  name: string,
  { head, items }: LongList<Head, Item>,
): Promise<void> {
  const generation = ((await vault.read<Index<Head>>(name))?.generation ?? 0) + 1
  const index = { head, generation, parts: Math.ceil(items.length / ITEMS_PER_PART) }
  const parts = partNames(name, index)
  for (const [at, part] of parts.entries())
    await vault.write(part, items.slice(at * ITEMS_PER_PART, (at + 1) * ITEMS_PER_PART))
  await vault.write(name, index)
  await vault.remove((await vault.names(`${name}.`)).filter(part => !parts.includes(part)))
}
