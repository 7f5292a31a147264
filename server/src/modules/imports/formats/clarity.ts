import { SECOND_MS } from '@domain/calendar';
import type { InsulinActionClass } from '@domain/entries';
import { parseDecimal } from '@domain/numbers';
import { findGlucoseUnit, hasOptionalUnitColumn, readAmount, readGlucose } from './cells';
import type { EntryDraft, RowParser } from './types';

const COLUMN = {
  timestamp: 1,
  eventType: 2,
  eventSubtype: 3,
  glucose: 7,
  insulin: 8,
  carbs: 9,
  duration: 10,
  rateOfChange: 11,
  transmitterTime: 12,
};

const ALERT_EVENT_PATTERN = /^(alert|alarm|warnung|avviso|varning|waarschuwing)/i;

function getActionClass(eventSubtype = ''): InsulinActionClass {
  if (/fast|schnell|r[aá]pid|snel|snabb|hurtig/i.test(eventSubtype)) return 'rapid';
  return /l[oaå]ng|lent/i.test(eventSubtype) ? 'long' : 'unknown';
}

function readActivity(duration: string | undefined): EntryDraft[] {
  if (!duration) return [];
  const [, hours, minutes, seconds = 0] = /^(\d{1,2}):(\d\d)(?::(\d\d))?$/.exec(duration) ?? [];
  const value = hours ? Number(hours) * 60 + Number(minutes) + Number(seconds) / 60 : 'invalid_value';
  return [{ type: 'activity', value, unit: 'min' }];
}

export function createClarityParser(header: string[]): RowParser | null {
  const unit = findGlucoseUnit(header[COLUMN.glucose]);
  const isFirstUnitColumn = header.findIndex((cell) => findGlucoseUnit(cell)) === COLUMN.glucose;
  if (!unit || !isFirstUnitColumn || !hasOptionalUnitColumn(header, COLUMN.rateOfChange)) return null;

  return (cells) => {
    // An alert's glucose and duration cells hold its settings.
    if (ALERT_EVENT_PATTERN.test(cells[COLUMN.eventType] ?? '')) return 'metadata';
    const timestamp = cells[COLUMN.timestamp] ?? '';
    const isEvent = [COLUMN.insulin, COLUMN.carbs, COLUMN.transmitterTime].some((index) => cells[index]);
    if (!timestamp && !isEvent) return 'metadata';

    const drafts = [
      ...readGlucose(cells[COLUMN.glucose], unit),
      ...readAmount('insulin', cells[COLUMN.insulin], {
        insulinActionClass: getActionClass(cells[COLUMN.eventSubtype]),
      }),
      ...readAmount('carbs', cells[COLUMN.carbs]),
      ...readActivity(cells[COLUMN.duration]),
    ];
    // A row holds one event. A second value is the fraction of a number with an unquoted decimal comma.
    if (drafts.length > 1) return 'invalid_row';
    const uptimeSeconds = parseDecimal(cells[COLUMN.transmitterTime] ?? '');
    const sensor = uptimeSeconds === null ? undefined : { uptimeMs: uptimeSeconds * SECOND_MS };
    return { timestamp, drafts, sensor };
  };
}
