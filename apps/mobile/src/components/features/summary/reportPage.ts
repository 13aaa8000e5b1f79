import { dayOf, epidemiologicalWeek, longDay, wallClock } from '@mcr/domain'
import type { WeeklyReport, WeekRow } from '@mcr/domain/summary'
import { palette, tones } from '@/constants/theme'
import { a4Page, html, type Html } from '@/lib/print/html'
import { figure } from '@/utils/figures'
import { share, shortHistoryInWords, signalInWords } from './numberWords'
import {
  averageOf,
  earlierMondays,
  headlinesOf,
  silentFacilitiesInWords,
  weekInWords,
  weekName,
} from './reportWords'

/** With every condition in the table, this many still fit on two pages. */
const MOST_SIGNALS = 12

/** A longer table is set smaller. */
const MOST_ROWS_IN_FULL_SIZE = 30
const SMALLER = html`<style>
  body {
    font-size: 7.5pt;
  }
</style>`

const STYLE = html`<style>
  header {
    border-bottom: 1.5pt solid ${palette.accent};
    padding-bottom: 6pt;
  }
  .lead {
    font-size: 1.2em;
  }
  .tiles {
    display: flex;
    gap: 6pt;
    margin: 10pt 1pt 0;
  }
  .tiles div {
    flex: 1;
    border: 0.75pt solid ${palette.fieldEdge};
    border-radius: 6pt;
    padding: 5pt 8pt;
  }
  .tiles b {
    display: block;
    font-size: 1.6em;
  }
  .signal {
    border-left: 3pt solid ${tones.warning.ink};
    padding-left: 6pt;
    margin: 3pt 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  tr {
    break-inside: avoid;
    border-bottom: 0.5pt solid ${palette.line};
  }
  th,
  td {
    min-width: 16pt;
    padding: 1.5pt 4pt;
    text-align: right;
    white-space: nowrap;
  }
  tr > :first-child {
    width: 100%;
    padding-left: 0;
    text-align: left;
    white-space: normal;
  }
  thead tr,
  .all {
    border-bottom: 0.75pt solid ${palette.text};
  }
  .all,
  .week {
    font-weight: bold;
  }
  .week {
    border-left: 0.75pt solid ${palette.fieldEdge};
  }
  thead .over {
    border: 0;
  }
  .over th {
    text-align: center;
  }
  footer {
    margin-top: 10pt;
    font-size: 0.9em;
  }
</style>`

const rowOf = ({ name, earlier, total, deaths, onTime }: WeekRow, kind = ''): Html =>
  html`<tr class="${kind}">
    <td>${name}</td>
    ${earlier.map(cases => html`<td>${figure(cases)}</td>`)}
    <td>${averageOf(earlier)}</td>
    <td class="week">${figure(total)}</td>
    <td>${figure(deaths)}</td>
    <td>${share(onTime, total)}</td>
  </tr>`

function signalsOf({ from, signals: { items, shortHistory } }: WeeklyReport): Html {
  const lines = items.slice(0, MOST_SIGNALS).map(signal => {
    const { title, message } = signalInWords(signal, weekName(from).toLowerCase())
    return html`<p class="signal"><b>${title}.</b> ${message}</p>`
  })
  const more = items.length - lines.length
  return html`${lines}
    <p>
      ${!items.length && 'None found.'} ${more > 0 && `The app lists ${more} more.`}
      ${shortHistoryInWords(shortHistory)}
    </p>`
}

/** `scope` says whose cases these are, and `countedAt` when the server was asked. */
export const reportPage = (report: WeeklyReport, scope: string, countedAt: number): Html =>
  a4Page(
    `Weekly report, ${weekInWords(report.from)}`,
    html`${STYLE} ${report.byCondition.length > MOST_ROWS_IN_FULL_SIZE && SMALLER}
      <header>
        <h1>Notifiable medical conditions: weekly report</h1>
        <p class="lead"><b>${scope}</b> · ${weekInWords(report.from)}</p>
      </header>
      <section class="tiles">
        ${Object.values(headlinesOf(report)).map(
          ({ label, value, note }) => html`<div>${label}<b>${value}</b>${note}</div>`,
        )}
      </section>
      <h2>Unusual rises</h2>
      ${signalsOf(report)}
      <h2>Cases by condition</h2>
      <table>
        <thead>
          <tr class="over">
            <th></th>
            <th colspan="${report.all.earlier.length + 1}">Earlier weeks</th>
            <th colspan="3" class="week">${weekName(report.from)}</th>
          </tr>
          <tr>
            <th>Condition</th>
            ${earlierMondays(report).map(monday => html`<th>${epidemiologicalWeek(monday).week}</th>`)}
            <th>Average</th>
            <th class="week">Cases</th>
            <th>Deaths</th>
            <th>On time</th>
          </tr>
        </thead>
        ${rowOf(report.all, 'all')} ${report.byCondition.map(row => rowOf(row))}
      </table>
      <h2>Facilities out of contact</h2>
      <p>${silentFacilitiesInWords(report)}</p>
      <footer class="muted">
        Counted on ${longDay(dayOf(countedAt))} at ${wallClock(countedAt).format('HH:mm')}; later
        notifications can change any figure. Cases are suspected, probable or confirmed, by ISO week
        of diagnosis and notifying facility. Deaths and timeliness are those of the week's cases. An
        unusual rise is a prompt to look, and does not declare an outbreak.
      </footer>`,
  )
