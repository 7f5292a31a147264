import type { TFunction } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import { requestChoice } from '@/components/ui/sheets';
import { REPORT_REASONS, type ReportReason } from '@/domain/community';

export const REPORT_REASON_ICONS: Record<ReportReason, IconName> = {
  harmful_advice: 'medkit',
  harassment: 'sad',
  spam: 'megaphone',
  self_harm: 'help-buoy',
  privacy: 'lock-open',
  other: 'flag',
};

export function requestReportReason(t: TFunction): Promise<ReportReason | undefined> {
  return requestChoice(
    { title: t('moderation.reportTitle'), message: t('moderation.reportMessage') },
    REPORT_REASONS.map((reason) => ({
      value: reason,
      label: t(`moderation.reasons.${reason}`),
      icon: REPORT_REASON_ICONS[reason],
    })),
  );
}
