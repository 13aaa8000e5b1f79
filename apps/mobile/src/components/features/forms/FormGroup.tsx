import type { NotificationForm } from '@mcr/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Panel } from '@/components/ui/Panel'
import { Tappable } from '@/components/ui/Tappable'
import { Typography } from '@/components/ui/Typography'
import { palette, radius, space } from '@/constants/theme'
import type { StoredForm } from '@/services/storage/formStore'
import { usePdfPages } from './usePdfPages'

const AVAILABILITY: Record<StoredForm, string> = {
  current: 'Available offline',
  older: 'Older version on this phone',
  none: 'Available when online',
}

interface Props {
  category: string
  forms: NotificationForm[]
  copyOf: (form: NotificationForm) => StoredForm
}

export function FormGroup({ category, forms, copyOf }: Props): ReactElement {
  const router = useRouter()
  const pages = usePdfPages(forms.some(form => copyOf(form) !== 'none'))
  return (
    <Panel title={category}>
      {forms.map(form => {
        // A copy is of no use offline without the code that shows it.
        const copy = pages.data ? copyOf(form) : 'none'
        const kept = copy === 'current'
        return (
          <Tappable
            key={form.id}
            onPress={() => router.navigate(`/forms/${form.id}`)}
            style={styles.row}
          >
            <View style={[styles.tile, kept && styles.keptTile]}>
              <Icon
                name={kept ? 'document-text-outline' : 'cloud-download-outline'}
                color={kept ? palette.accent : palette.secondary}
              />
            </View>
            <View style={styles.words}>
              <Typography kind="control">{form.title}</Typography>
              <Typography kind="meta" muted>
                Version {form.version}
              </Typography>
              <Typography kind="label" color={kept ? palette.accent : palette.secondary}>
                {pages.isFetching && copyOf(form) !== 'none' ? 'Checking…' : AVAILABILITY[copy]}
              </Typography>
            </View>
            <Icon name="chevron-forward" size={18} />
          </Tappable>
        )
      })}
    </Panel>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  tile: { padding: space.md, borderRadius: radius.control, backgroundColor: palette.page },
  keptTile: { backgroundColor: palette.accentTint },
  words: { flex: 1 },
})
