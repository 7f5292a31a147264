import type { EntryType } from '@domain/entries';
import { convertToMgdl, type GlucoseUnit } from '@domain/glucose';
import { parseDecimal } from '@domain/numbers';
import type { EntryDraft } from './types';

const HIGH_READING_MGDL = 400;
const LOW_READING_MGDL = 40;
const HIGH_READING_PATTERN = /^(hi|high|hoch|alt[oa]|élevée?|haute?|hoog|hög|hø[jy]|korkea|wysoki)$/i;
const LOW_READING_PATTERN =
  /^(lo|low|niedrig|baj[oa]|baix[oa]|bas(s[eo])?|faible|laag|låg|lav|matala|niski)$/i;

export function findGlucoseUnit(headerCell = ''): GlucoseUnit | null {
  if (/mg\s?\/\s?dl|мг\/дл/i.test(headerCell)) return 'mgdl';
  return /mmol\s?\/\s?l|ммоль\/л/i.test(headerCell) ? 'mmoll' : null;
}

/** True when the header names a glucose unit at `index`, or ends before it. */
export function hasOptionalUnitColumn(header: string[], index: number): boolean {
  return !header[index] || findGlucoseUnit(header[index]) !== null;
}

export function joinTexts(...cells: (string | undefined)[]): string | undefined {
  return cells.filter(Boolean).join('\n') || undefined;
}

/** Returns no draft for a blank cell. */
export function readAmount(
  type: EntryType,
  cell: string | undefined,
  details: Partial<EntryDraft> = {},
): EntryDraft[] {
  if (!cell) return [];
  return [{ type, value: parseDecimal(cell) ?? 'invalid_value', ...details }];
}

function parseGlucose(cell: string, unit: GlucoseUnit): EntryDraft['value'] {
  const value = parseDecimal(cell);
  if (value !== null) return convertToMgdl(value, unit);
  if (HIGH_READING_PATTERN.test(cell)) return HIGH_READING_MGDL;
  return LOW_READING_PATTERN.test(cell) ? LOW_READING_MGDL : 'invalid_value';
}

export function readGlucose(
  cell: string | undefined,
  unit: GlucoseUnit,
  details: Partial<EntryDraft> = {},
): EntryDraft[] {
  return cell ? [{ type: 'glucose', value: parseGlucose(cell, unit), ...details }] : [];
}
