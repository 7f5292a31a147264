import type { EntryType, EntryUnit, GlucoseContext, InsulinActionClass } from '@domain/entries';
import type { SkipReason } from '../schemas';

/** One value of a row, before validation. */
export interface EntryDraft {
  /** Set when the file carries entry IDs. */
  id?: string;
  type: EntryType;
  value: number | SkipReason;
  /** Defaults to the type's first unit. */
  unit?: EntryUnit;
  note?: string;
  glucoseContext?: GlucoseContext;
  insulinName?: string;
  rxcui?: string | null;
  insulinActionClass?: InsulinActionClass;
  activityKind?: string;
  medicationName?: string;
}

export interface RowContent {
  timestamp: string;
  /** Empty for a record that Evenday has no entry type for. */
  drafts: EntryDraft[];
  /** Set for a sensor reading. `uptimeMs` is the transmitter's clock, which daylight saving does not move. */
  sensor?: { uptimeMs: number | null };
}

export type RowParser = (cells: string[]) => RowContent | 'metadata' | 'scan' | 'invalid_row';

/** Returns null when `header` is not the header row of the format. */
export type RowParserFactory = (header: string[]) => RowParser | null;
