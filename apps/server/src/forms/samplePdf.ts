import { buffer } from 'node:stream/consumers'
import PDFDocument from 'pdfkit'

export interface FormPage {
  heading: string
  fields: string[]
}

const MARGIN = 56
const FIELD_HEIGHT = 48
const COLOURS = { ink: '#111827', label: '#4B5563', rule: '#9CA3AF', warning: '#B91C1C' }

/** Draws a blank form that no one could take for an official one. */
export function drawSampleForm(title: string, pages: FormPage[], font: string): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font,
    autoFirstPage: false,
    lang: 'en-ZA',
    info: { Title: title },
  })
  pages.forEach(({ heading, fields }, index) => {
    pdf.addPage()
    pdf.fillColor(COLOURS.warning).fontSize(14).text('SAMPLE: not an official form. Do not use.')
    pdf.moveDown(0.6).fillColor(COLOURS.ink).fontSize(22).text(title)
    pdf
      .fillColor(COLOURS.label)
      .fontSize(12)
      .text(`Page ${index + 1} of ${pages.length}`)
    pdf.moveDown().fillColor(COLOURS.ink).fontSize(17).text(heading).moveDown(0.6)
    for (const field of fields) drawField(pdf, field)
  })
  pdf.end()
  return buffer(pdf)
}

function drawField(pdf: PDFKit.PDFDocument, label: string): void {
  const top = pdf.y
  pdf.rect(MARGIN, top, pdf.page.width - 2 * MARGIN, FIELD_HEIGHT).stroke(COLOURS.rule)
  pdf
    .fillColor(COLOURS.label)
    .fontSize(13)
    .text(label, MARGIN + 8, top + 5)
  pdf.y = top + FIELD_HEIGHT
}
