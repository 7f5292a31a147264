import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/ui/Footnote';
import { formatTimeZoneName } from '@/lib/format/timeZoneName';
import { useFormatOptions } from '@/lib/format/useFormatter';

/** Renders only when the patient's `timeZone` differs from the phone's. */
export function TimeZoneNote({ timeZone }: { timeZone: string }): ReactNode {
  const { t } = useTranslation();
  if (timeZone === useFormatOptions().timeZone) return null;
  return (
    <Footnote icon="earth" text={t('patients.timeZoneNote', { timeZone: formatTimeZoneName(timeZone) })} />
  );
}
