import type { LocalDate } from '@/domain/calendar';
import { classifyGlucose } from '@/domain/glucose';
import type { Entry } from '@/lib/api/generated';
import { groupEntriesByDate, listValues, separateSensorReadings } from '@/lib/entries/entryGroups';
import { formatEntryTitle } from '@/lib/entries/entryText';
import { formatDayTotals } from '@/lib/logbook/dayTotals';
import { formatSensorSummary } from '@/lib/logbook/sensorSummary';
import { html, type Html } from './html';
import type { PdfContext } from './page';

function renderEntryRow(entry: Entry, { formatter, t }: PdfContext): Html {
  const band = entry.type === 'glucose' ? classifyGlucose(entry.value, formatter.targetRange) : 'inRange';
  const details = [entry.glucoseContext && t(`entries.contexts.${entry.glucoseContext}`), entry.note];
  return html`<tr>
    <td>${formatter.formatTime(entry.occurredAt)}</td>
    <td>
      ${formatEntryTitle(entry, formatter, t)} <b>${band !== 'inRange' && t(`entries.bands.${band}`)}</b>
    </td>
    <td>${details.filter(Boolean).join(' · ')}</td>
  </tr>`;
}

function renderSensorRow(valuesMgdl: number[], { formatter, t }: PdfContext): Html {
  return html`<tr>
    <td></td>
    <td>${t('logbook.sensorReadings', { count: valuesMgdl.length })}</td>
    <td>${formatSensorSummary(valuesMgdl, formatter, t)}</td>
  </tr>`;
}

function renderDay(date: LocalDate, entries: Entry[], context: PdfContext): Html {
  const { formatter, t } = context;
  const { sensorReadings, otherEntries } = separateSensorReadings(entries);
  return html`<table class="section">
    <col width="12%" />
    <col width="36%" />
    <col />
    <thead>
      <tr>
        <th colspan="2">${formatter.formatDate(date, 'long')}</th>
        <td class="end"><small>${formatDayTotals(entries, formatter, t)}</small></td>
      </tr>
    </thead>
    ${otherEntries.map((entry) => renderEntryRow(entry, context))}
    ${sensorReadings.length > 0 && renderSensorRow(listValues(sensorReadings, 'glucose'), context)}
  </table>`;
}

/** One table per day, in the order of `entries`. A day's sensor readings take one row. */
export function renderLogbookDays(entries: Entry[], context: PdfContext): Html[] {
  return [...groupEntriesByDate(entries, context.formatter.timeZone)].map(([date, dayEntries]) =>
    renderDay(date, dayEntries, context),
  );
}
