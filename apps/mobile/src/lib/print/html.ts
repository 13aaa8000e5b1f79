import escapeHtml from 'escape-html'

/** Markup that `html` made, and that is therefore safe to put in a page. */
export interface Html {
  readonly markup: string
}

type Part = Html | string | number | false | null | undefined | readonly Part[]

function markupOf(part: Part): string {
  if (part === false || part == null) return ''
  if (typeof part !== 'object') return escapeHtml(String(part))
  return 'markup' in part ? part.markup : part.map(markupOf).join('')
}

/** A template in which every string stays text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: String.raw({ raw: strings }, ...parts.map(markupOf)),
})

/** A whole A4 document. A browser may show `title` in its history, so it must name no patient. */
export const a4Page = (title: string, body: Html): Html =>
  html`<!doctype html>
    <html lang="en-ZA">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            size: A4;
            margin: 12mm;
          }
          body {
            margin: 0;
            font:
              9pt/1.3 system-ui,
              sans-serif;
            color: #111827;
            overflow-wrap: anywhere;
          }
          h1 {
            margin: 0;
            font-size: 1.6em;
          }
          h2 {
            margin: 0.9em 0 0.3em;
            font-size: 1.1em;
            break-after: avoid;
          }
          p {
            margin: 0.2em 0;
          }
          .muted {
            color: #4b5563;
          }
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`
