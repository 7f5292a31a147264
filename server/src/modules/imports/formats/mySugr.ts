import { GLUCOSE_CONTEXTS, type GlucoseContext } from '@domain/entries';
import { findGlucoseUnit, joinTexts, readAmount, readGlucose } from './cells';
import type { EntryDraft, RowParser } from './types';

const COLUMN = {
  date: 0,
  time: 1,
  tags: 2,
  glucose: 3,
  penBolus: 4,
  basalInsulin: 5,
  pumpBolus: 6,
  mealInsulin: 7,
  correctionInsulin: 8,
  carbs: 11,
  mealDescription: 12,
  activityMinutes: 13,
  activityDescription: 15,
  note: 17,
  a1c: 21,
  medication: 24,
  utcOffset: 25,
};

const A1C_UNIT_SUFFIXES = { percent: /%$/, mmolmol: /mmol\/mol$/i };
const UTC_OFFSET_PATTERN = /^(GMT|UTC)([+-]\d\d:\d\d)?$/;

const TAG_PATTERNS: Record<GlucoseContext, RegExp> = {
  fasting: /fasting|fastende|nüchtern|ayun|à jeun/i,
  before_meal: /before (the )?meal|før måltid|vor dem essen|antes de (la )?com|avant (le )?repas/i,
  after_meal: /after (the )?meal|efter måltid|nach dem essen|después de (la )?com|après (le )?repas/i,
  bedtime: /bedtime|sengetid|schlafen|dormir|coucher/i,
};

/** The pen and pump columns state the same insulin as the meal and correction columns, split by device. */
function readBoluses(cells: string[]): EntryDraft[] {
  const purposeIndexes = [COLUMN.mealInsulin, COLUMN.correctionInsulin];
  const indexes = purposeIndexes.some((index) => cells[index])
    ? purposeIndexes
    : [COLUMN.penBolus, COLUMN.pumpBolus];
  return indexes.flatMap((index) => readAmount('insulin', cells[index], { insulinActionClass: 'rapid' }));
}

export function createMySugrParser(header: string[]): RowParser | null {
  const unit = findGlucoseUnit(header[COLUMN.glucose]);
  const a1cHeader = header[COLUMN.a1c] ?? '';
  if (!unit || !/a1c/i.test(a1cHeader)) return null;
  const a1cUnit = /mmol/i.test(a1cHeader) ? 'mmolmol' : 'percent';

  return (cells) => {
    // A row has several adjacent numbers, so only its length reveals an unquoted decimal comma.
    if (cells.length > header.length) return 'invalid_row';
    const glucoseContext = GLUCOSE_CONTEXTS.find((name) => TAG_PATTERNS[name].test(cells[COLUMN.tags] ?? ''));
    const drafts = [
      ...readGlucose(cells[COLUMN.glucose], unit, { glucoseContext }),
      ...readAmount('carbs', cells[COLUMN.carbs], { note: joinTexts(cells[COLUMN.mealDescription]) }),
      ...readBoluses(cells),
      ...readAmount('insulin', cells[COLUMN.basalInsulin], { insulinActionClass: 'long' }),
      ...readAmount('activity', cells[COLUMN.activityMinutes], {
        note: joinTexts(cells[COLUMN.activityDescription]),
      }),
      ...readAmount('a1c', cells[COLUMN.a1c]?.replace(A1C_UNIT_SUFFIXES[a1cUnit], ''), { unit: a1cUnit }),
    ];
    // The medication cell is free text without a dose unit.
    if (cells[COLUMN.medication]) drafts.push({ type: 'medication', value: 'missing_amount' });
    const [firstDraft] = drafts;
    if (firstDraft) firstDraft.note = joinTexts(firstDraft.note, cells[COLUMN.note]);

    const utcOffset = UTC_OFFSET_PATTERN.exec(cells[COLUMN.utcOffset] ?? '')?.[0];
    return { timestamp: [cells[COLUMN.date], cells[COLUMN.time], utcOffset].join(' ').trim(), drafts };
  };
}
