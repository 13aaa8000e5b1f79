import { PDFDocument } from '@cantoo/pdf-lib'
import { OperatorError } from '../OperatorError'
import { readWithinLimit } from '../readWithinLimit'

const MAX_FORM_MB = 20
/** How far from each end of the file PDF readers look for its marks. */
const MARK_REACH = 1024

/** Refuses what the app could not show, since phones drop their copy for a new one. */
export async function readPdf(path: string): Promise<Buffer> {
  const file = await readWithinLimit(path, MAX_FORM_MB)
  if (!file.subarray(0, MARK_REACH).includes('%PDF-'))
    throw new OperatorError(`${path} is not a PDF.`)
  if (!file.subarray(-MARK_REACH).includes('%%EOF'))
    throw new OperatorError(`${path} is cut short. Download or save it again.`)
  try {
    // A form that only bars editing is encrypted too, but opens with an empty password.
    const pdf = await PDFDocument.load(file, { password: '', updateMetadata: false })
    pdf.getPage(0)
  } catch (error) {
    throw new OperatorError(
      /password/i.test(String(error))
        ? `${path} needs a password, so the app could not show it. Save it again without one.`
        : `${path} is damaged, so the app could not show it. Download or save it again.`,
    )
  }
  return file
}
