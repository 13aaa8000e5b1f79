import { caseFilterSchema, type CaseFilter } from '@mcr/domain'
import { fileNameOf, MEDIA_TYPES, type FileType } from '@mcr/domain/summary'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { BoundEntry } from '@/components/react-hook-form/BoundEntry'
import { ChoicePills } from '@/components/ui/ChoicePills'
import { ConfirmModal } from '@/components/ui/ConfirmModal'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { IconButton } from '@/components/ui/IconButton'
import { useToday } from '@/hooks/useDevice'
import { useServerForm } from '@/hooks/useServerForm'
import { useWorkspace } from '@/hooks/useWorkspace'
import { fetchLineList } from '@/services/api/numbers'
import { MAY_SAVE_IDENTIFIERS, saveFile } from '@/services/platform/saveFile'
import { casesInWords } from '@/utils/figures'

interface Props {
  filter: CaseFilter
  /** How many cases it counts, where that is known. */
  total?: number
  onClose: () => void
}

const TYPES = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
] as const

const TYPE_HINTS = {
  xlsx: 'Opens in Excel or LibreOffice.',
  csv: 'For R, Stata or Epi Info.',
}

const IDENTIFIERS = [
  { value: false, label: 'Leave out' },
  { value: true, label: 'Include' },
]

export function DownloadModal({ filter, total, onClose }: Props): ReactElement {
  const workspace = useWorkspace()
  const today = useToday()
  const [type, setType] = useState<FileType>('xlsx')
  const [identifiers, setIdentifiers] = useState(false)
  const underWay = useRef<AbortController>(null)
  // No file may arrive after Cancel, or after the user has signed out.
  useEffect(() => () => underWay.current?.abort(), [])
  const form = useForm({ defaultValues: { password: '' } })

  const { submit, busy, failure } = useServerForm(form, async ({ password }) => {
    const request = {
      ...caseFilterSchema.parse(filter),
      type,
      ...(identifiers && { identifiers, password }),
    }
    underWay.current = new AbortController()
    const bytes = await fetchLineList(workspace, request, underWay.current.signal)
    await saveFile({ name: fileNameOf(request, today), mediaType: MEDIA_TYPES[type], bytes })
    onClose()
  })

  return (
    <ConfirmModal
      title={`Download ${total === undefined ? 'these cases' : casesInWords(total)}`}
      message="Withdrawn, duplicate, unverified and ruled-out cases are left out. The download is recorded under your name."
      confirmLabel="Download"
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <ChoicePills
        label="File type"
        hint={TYPE_HINTS[type]}
        options={TYPES}
        value={type}
        onChange={setType}
      />
      {MAY_SAVE_IDENTIFIERS && (
        <ChoicePills
          label="Identifiers"
          hint="Names, ID numbers, addresses, phone numbers and free text."
          options={IDENTIFIERS}
          value={identifiers}
          onChange={setIdentifiers}
        />
      )}
      {identifiers && (
        <BoundEntry
          secret
          control={form.control}
          name="password"
          label="Password"
          hint="The file is not encrypted. Keep it only where patient records may be kept."
          autoCapitalize="none"
          autoComplete="current-password"
          onSubmitEditing={() => busy || submit()}
        />
      )}
      <ErrorNotice message={failure} />
    </ConfirmModal>
  )
}

/** For a list of cases. One that shows only cases left out of counts has nothing to download. */
export function DownloadButton({ filter }: { filter: CaseFilter }): ReactElement | null {
  const [open, setOpen] = useState(false)
  if (filter.counted === false) return null
  return (
    <>
      <IconButton label="Download" icon="download-outline" onPress={() => setOpen(true)} />
      {open && <DownloadModal filter={filter} onClose={() => setOpen(false)} />}
    </>
  )
}
