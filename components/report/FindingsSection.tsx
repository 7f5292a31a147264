import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ENTRY_ICONS } from '@/components/entries/entryIcons';
import type { IconName } from '@/components/ui/Icon';
import type { IconTileProps } from '@/components/ui/IconTile';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import type { Report } from '@/domain/report/buildReport';
import type { DayPart } from '@/domain/report/findings/dayParts';
import type { Finding } from '@/domain/report/findings/listFindings';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { describeFinding, type FindingText } from '@/lib/report/findingText';

interface FindingsSectionProps {
  report: Report;
  onOpenFinding?: (finding: Finding, text: FindingText) => void;
}

const DAY_PART_ICONS: Record<DayPart, IconName> = {
  night: 'moon',
  morning: 'partly-sunny',
  afternoon: 'sunny',
  evening: 'cloudy-night',
};

function getFindingIcon(finding: Finding): IconTileProps {
  if (finding.kind === 'activity_difference') return ENTRY_ICONS.activity;
  if (finding.kind === 'highs_after_meal') return { icon: 'restaurant', color: 'highText' };
  return {
    icon: DAY_PART_ICONS[finding.dayPart],
    color: finding.kind === 'recurring_lows' ? 'low' : 'highText',
  };
}

export function FindingsSection({ report, onOpenFinding }: FindingsSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  return (
    <ListSection title={t('report.findings.title')}>
      {report.findings.length === 0 && (
        <ListItem
          icon="search"
          title={t('report.findings.emptyTitle')}
          subtitle={t('report.findings.emptyMessage')}
        />
      )}
      {report.findings.map((finding) => {
        const text = describeFinding(finding, report.period.dayCount, formatter, t);
        return (
          <ListItem
            key={text.title}
            {...getFindingIcon(finding)}
            title={text.title}
            subtitle={text.evidence}
            onPress={onOpenFinding && (() => onOpenFinding(finding, text))}
          />
        );
      })}
    </ListSection>
  );
}
