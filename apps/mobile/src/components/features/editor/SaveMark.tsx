import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Glyph } from '@/components/ui/Glyph'
import { Tag } from '@/components/ui/Tag'
import { Words } from '@/components/ui/Words'
import { useEditor } from '@/hooks/useEditor'

/** Says Saved only when everything on screen is stored. */
export function SaveMark(): ReactElement | null {
  const status = useStore(useEditor().autosave.state, state => state.status)
  if (status === 'untouched') return null
  if (status === 'failed') return <Tag tone="danger" label="Not saved" />
  return (
    <View style={styles.mark}>
      {status === 'saved' && <Glyph name="checkmark" size={14} />}
      <Words kind="meta" muted>
        {status === 'saved' ? 'Saved' : 'Saving'}
      </Words>
    </View>
  )
}

const styles = StyleSheet.create({
  // One width for both states, so that the head never wraps differently as the user types.
  mark: {
    minWidth: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
})
