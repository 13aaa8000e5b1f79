import type { CaseStatus } from '@mcr/domain'
import type { GlyphName } from '@/components/ui/Glyph'
import type { Tone } from './theme'

export const CASE_STATUS: Record<CaseStatus, { label: string; tone: Tone; glyph: GlyphName }> = {
  draft: { label: 'Draft', tone: 'neutral', glyph: 'create' },
  queued: { label: 'Queued', tone: 'warning', glyph: 'time' },
  submitting: { label: 'Submitting', tone: 'info', glyph: 'arrow-up-circle' },
  submitted: { label: 'Submitted', tone: 'good', glyph: 'checkmark-circle' },
  failed: { label: 'Failed', tone: 'danger', glyph: 'alert-circle' },
  returned: { label: 'Returned', tone: 'attention', glyph: 'arrow-undo-circle' },
}
