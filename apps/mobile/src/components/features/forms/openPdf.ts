// Even pdf.js's legacy build needs these, which iOS before 17.4 and older Android web views lack.
import 'core-js/stable/array-buffer/transfer-to-fixed-length'
import 'core-js/stable/array/at'
import 'core-js/stable/object/has-own'
import 'core-js/stable/promise/with-resolvers'
import 'core-js/stable/structured-clone'
import { toByteArray } from 'base64-js'
import { getDocument, type PDFDocumentLoadingTask } from 'pdfjs-dist/legacy/build/pdf.mjs'
// Sets `globalThis.pdfjsWorker`: a web view opened from a file cannot start a real worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs'
import dingbats from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb'
import symbols from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb'
import faxDecoder from 'pdfjs-dist/wasm/jbig2.wasm'
import jpeg2000Decoder from 'pdfjs-dist/wasm/openjpeg.wasm'

/** What pdf.js would otherwise download: the decoders for scans, and the fonts of tick boxes. */
const BUNDLED_FILES: Record<string, string> = {
  'jbig2.wasm': faxDecoder,
  'openjpeg.wasm': jpeg2000Decoder,
  'FoxitDingbats.pfb': dingbats,
  'FoxitSymbol.pfb': symbols,
}

class BundledFiles {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = BUNDLED_FILES[filename]
    if (base64 === undefined) throw new Error(`${filename} is not part of the viewer`)
    return toByteArray(base64)
  }
}

export const openPdf = (base64: string): PDFDocumentLoadingTask =>
  getDocument({ data: toByteArray(base64), BinaryDataFactory: BundledFiles })
