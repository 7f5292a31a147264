import type { EntryType } from '@domain/entries';
import { calculateSum, parseDecimal } from '@domain/numbers';
import { findGlucoseUnit, hasOptionalUnitColumn, joinTexts, readAmount, readGlucose } from './cells';
import type { EntryDraft, RowParser } from './types';

const COLUMN = {
  timestamp: 2,
  recordType: 3,
  sensorGlucose: 4,
  scanGlucose: 5,
  rapidInsulinFlag: 6,
  rapidInsulin: 7,
  foodFlag: 8,
  carbGrams: 9,
  carbServings: 10,
  longInsulinFlag: 11,
  longInsulin: 12,
  note: 13,
  stripGlucose: 14,
  mealInsulin: 16,
  userChangeInsulin: 18,
};

const SENSOR_RECORD_TYPE = 0;
const SCAN_RECORD_TYPE = 1;

/** The reader's dose calculator lists the parts of a dose, which can be negative. */
function getRapidInsulinCell(cells: string[]): string | undefined {
  const parts = cells.slice(COLUMN.mealInsulin, COLUMN.userChangeInsulin + 1).filter(Boolean);
  if (cells[COLUMN.rapidInsulin] || parts.length === 0) return cells[COLUMN.rapidInsulin];
  return String(calculateSum(parts.map((part) => Number(part.replace(',', '.')))));
}

function readLoggedAmounts(cells: string[], note: string | undefined): EntryDraft[] {
  const readFlaggedAmount = (
    type: EntryType,
    cell: string | undefined,
    flagIndexes: number[],
    details: Partial<EntryDraft> = {},
  ): EntryDraft[] =>
    !cell && flagIndexes.some((index) => cells[index])
      ? [{ type, value: 'missing_amount' }]
      : readAmount(type, cell, { note, ...details });

  return [
    ...readFlaggedAmount('insulin', getRapidInsulinCell(cells), [COLUMN.rapidInsulinFlag], {
      insulinActionClass: 'rapid',
    }),
    ...readFlaggedAmount('insulin', cells[COLUMN.longInsulin], [COLUMN.longInsulinFlag], {
      insulinActionClass: 'long',
    }),
    ...readFlaggedAmount('carbs', cells[COLUMN.carbGrams], [COLUMN.foodFlag, COLUMN.carbServings]),
  ];
}

export function createLibreViewParser(header: string[]): RowParser | null {
  const unit = findGlucoseUnit(header[COLUMN.sensorGlucose]);
  if (!unit || findGlucoseUnit(header[COLUMN.scanGlucose]) !== unit) return null;
  if (!hasOptionalUnitColumn(header, COLUMN.stripGlucose)) return null;

  return (cells) => {
    const recordType = parseDecimal(cells[COLUMN.recordType] ?? '');
    if (recordType === null) return 'invalid_row';
    if (recordType === SCAN_RECORD_TYPE) return 'scan';
    const isSensorReading = recordType === SENSOR_RECORD_TYPE;
    // In a sensor row, a scan value is the fraction of a number with an unquoted decimal comma.
    if (isSensorReading && (!cells[COLUMN.sensorGlucose] || cells[COLUMN.scanGlucose])) return 'invalid_row';
    if (!cells.slice(COLUMN.sensorGlucose).some(Boolean)) return 'metadata';

    const note = joinTexts(cells[COLUMN.note]);
    return {
      timestamp: cells[COLUMN.timestamp] ?? '',
      drafts: [
        ...readGlucose(cells[COLUMN.sensorGlucose], unit, { note }),
        ...readGlucose(cells[COLUMN.stripGlucose], unit, { note }),
        ...readLoggedAmounts(cells, note),
      ],
      sensor: isSensorReading ? { uptimeMs: null } : undefined,
    };
  };
}
