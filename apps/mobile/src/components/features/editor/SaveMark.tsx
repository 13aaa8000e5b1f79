import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { Icon } from '@/components/ui/Icon'
import { Tag } from '@/components/ui/Tag'
import { Typography } from '@/components/ui/Typography'
import { useEditor } from '@/hooks/useEditor'

// Any narrower, and the word would push the head onto a second line.
const ROOM_FOR_WORD = 350
// Steady typing is stored as it goes, and the mark would flicker with each write.
const SAVED_FOR_MS = 300

/** Says Saved only when everything on screen is stored. */
export function SaveMark(): ReactElement | null {
  const latest = useStore(useEditor().autosave.state, state => state.status)
  const [status, setStatus] = useState(latest)
  if (latest !== 'saved' && latest !== status) setStatus(latest)
  useEffect(() => {
    const timer = setTimeout(() => setStatus(latest), SAVED_FOR_MS)
    return () => clearTimeout(timer)
  }, [latest])
  const narrow = useWindowDimensions().width < ROOM_FOR_WORD
  if (status === 'untouched') return null
  if (status === 'failed') return <Tag tone="danger" label="Not saved" />
  const word = status === 'saved' ? 'Saved' : 'Saving'
  if (narrow)
    return (
      <View accessible role="img" aria-label={word}>
        <Icon name={status === 'saved' ? 'checkmark' : 'ellipsis-horizontal'} size={14} />
      </View>
    )
  return (
    <View style={styles.mark}>
      {status === 'saved' && <Icon name="checkmark" size={14} />}
      <Typography kind="meta" muted>
        {word}
      </Typography>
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
