import { DEFAULT_TARGET_RANGE } from '@/domain/glucose';
import type { FormatOptions } from '@/lib/format/formatter';
import {
  createPatientFormatter,
  type DisplayProfile,
  type PatientFormatter,
} from '@/lib/format/patientFormatter';
import { i18n } from '@/lib/i18n/i18n';

export function buildFormatter(
  overrides: Partial<DisplayProfile & Omit<FormatOptions, 't' | 'timeZone'>> = {},
): PatientFormatter {
  const { language = 'en' } = overrides;
  return createPatientFormatter(
    {
      t: i18n.getFixedT(language),
      language,
      regionCode: 'US',
      decimalSeparator: '.',
      uses24HourClock: false,
      timeZone: 'UTC',
      ...overrides,
    },
    { unit: 'mgdl', timezone: 'UTC', ...DEFAULT_TARGET_RANGE, ...overrides },
  );
}
