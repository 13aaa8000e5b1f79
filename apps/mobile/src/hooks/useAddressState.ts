import { useLocalSearchParams, useNavigation } from 'expo-router'
import type { z } from 'zod'

type Params = Record<string, string | undefined>

/**
 * State that lives in this screen's address, so that Back, a reload and a shared link keep it.
 * A value that does not fit the schema is ignored. Setting replaces all of the schema's keys.
 */
export function useAddressState<Schema extends z.ZodObject>(
  schema: Schema,
): [Partial<z.output<Schema>>, (next: Partial<z.output<Schema>>) => void] {
  const params = useLocalSearchParams()
  const navigation = useNavigation<{ setParams: (params: Params) => void }>()
  const fields = Object.entries<z.ZodType>(schema.shape)
  const entries = fields
    .map(([key, field]) => [key, params[key] ? field.safeParse(params[key]).data : undefined])
    .filter(([, value]) => value !== undefined)
  return [
    Object.fromEntries(entries),
    next =>
      navigation.setParams(Object.fromEntries(fields.map(([key]) => [key, next[key]?.toString()]))),
  ]
}
