import type { Section, SectionRow } from '@mcr/domain'
import { a4Page, html, type Html } from './html'

export interface PrintedCase {
  sections: Section[]
  /** Null until the server has the case. */
  reference: string | null
  /** What a reader of the page must know, such as that the case was withdrawn. */
  warnings: string[]
  printedAt: string
}

// The printable area of A4, in points, and a generous width for one letter, in ems.
const PAGE = { width: 527, height: 774 }
const LETTER_WIDTH = 0.62
const FONT_SIZES = [9.5, 9, 8.5, 8, 7.5, 7, 6.5, 6, 5.5, 5, 4.5, 4]
const LINES_OF_HEADINGS = 20

/** A short answer takes half a line. A long one takes the page's whole width. */
const isLong = ({ value }: SectionRow): boolean => value.length > 26

/** The largest type in which everything fits on one page. */
function fontSizeFor(rows: SectionRow[]): number {
  const heightAt = (size: number): number => {
    const lettersPerLine = (PAGE.width / size - 12) / LETTER_WIDTH
    const linesOf = (row: SectionRow): number =>
      isLong(row) ? Math.ceil(row.value.length / lettersPerLine) + 0.4 : 0.72
    return rows.reduce((sum, row) => sum + linesOf(row), LINES_OF_HEADINGS) * size * 1.3
  }
  return FONT_SIZES.find(size => heightAt(size) <= PAGE.height) ?? 3.5
}

const sectionHtml = ({ title, rows }: Section): Html =>
  html`<h2>${title}</h2>
    <dl>
      ${rows.map(
        row =>
          html`<div class="${isLong(row) && 'long'}">
            <dt class="muted">${row.label}</dt>
            <dd>${row.value || '–'}</dd>
          </div>`,
      )}
    </dl>`

/** One page for the patient's folder, with every element, answered or not. */
export const casePage = ({ sections, reference, warnings, printedAt }: PrintedCase): Html =>
  a4Page(
    `Case ${reference ?? 'record'}`,
    html`<style>
        body {
          font-size: ${fontSizeFor(sections.flatMap(({ rows }) => rows))}pt;
        }
        header {
          display: flex;
          justify-content: space-between;
          gap: 2em;
        }
        header * {
          font-size: 15pt;
          white-space: nowrap;
        }
        h2 {
          border-bottom: 1pt solid;
        }
        dl {
          display: grid;
          grid-template-columns: 1fr 1fr;
          gap: 0 1.5em;
          margin: 0;
        }
        dl div {
          display: flex;
          gap: 0.5em;
          padding: 0.18em 0;
          border-bottom: 0.5pt solid #e5e7eb;
        }
        dt {
          flex: 0 0 11.5em;
        }
        dd {
          margin: 0;
          font-weight: 500;
        }
        .long {
          grid-column: span 2;
        }
        .warning {
          padding: 0.2em 0.5em;
          border: 1pt solid;
          font-weight: 600;
        }
        footer {
          margin-top: 1em;
        }
      </style>
      <header>
        <h1>Notifiable medical condition</h1>
        <strong>${reference ?? 'Not notified yet'}</strong>
      </header>
      ${warnings.map(warning => html`<p class="warning">${warning}</p>`)}
      ${sections.map(sectionHtml)}
      <footer class="muted">
        Printed ${printedAt}, for the patient’s folder. This is not the official notification form.
      </footer>`,
  )
