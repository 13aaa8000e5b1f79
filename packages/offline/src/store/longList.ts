import { z } from 'zod'
import { readAnswer } from '../transport/readAnswer'
import type { Vault } from './vault'

/** A part is compressed in one go, and a phone takes no taps meanwhile. */
export const ITEMS_PER_PART = 250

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

export const readHead = async (vault: Vault, name: string): Promise<unknown> =>
  (await vault.read<Index<unknown>>(name))?.head

/** The whole list or nothing. `item` fills in what an earlier release did not store. */
export const readLongList = <Head, Item>(
  vault: Vault,
  name: string,
  item: z.ZodType<Item>,
): Promise<LongList<Head, Item> | undefined> =>
  vault.exclusively(name, async () => {
    const index = await vault.read<Index<Head>>(name)
    if (!index) return undefined
    const items: Item[] = []
    for (const partName of partNames(name, index)) {
      const part = await vault.read(partName)
      if (!part) return undefined
      items.push(...readAnswer(z.array(item), part))
    }
    return { head: index.head, items }
  })

/** The index is written last, so a crash leaves the old list or the new one. */
export const writeLongList = <Head, Item>(
  vault: Vault,
  name: string,
  { head, items }: LongList<Head, Item>,
): Promise<void> =>
  vault.exclusively(name, async () => {
    let stored = await vault.read<Index<Head>>(name)
    const generation = (stored?.generation ?? 0) + 1
    const index = { head, generation, parts: Math.ceil(items.length / ITEMS_PER_PART) }
    try {
      for (const [at, part] of partNames(name, index).entries())
        await vault.write(part, items.slice(at * ITEMS_PER_PART, (at + 1) * ITEMS_PER_PART))
      await vault.write(name, index)
      stored = index
    } finally {
      const inUse = stored ? partNames(name, stored) : []
      await vault.remove((await vault.names(`${name}.`)).filter(part => !inUse.includes(part)))
    }
  })
