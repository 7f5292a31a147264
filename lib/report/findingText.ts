import type { TFunction } from 'i18next';
import { MINUTES_PER_HOUR } from '@/domain/calendar';
import type { Finding } from '@/domain/report/findings/listFindings';
import type { PatientFormatter } from '@/lib/format/patientFormatter';

export interface FindingText {
  title: string;
  evidence: string;
}

/** Says "of the last 14 days" only when every day of the period has readings for the finding's rule. */
function formatFrequency(finding: Finding, periodDayCount: number, t: TFunction): string {
  const noun = 'dayPart' in finding && finding.dayPart === 'night' ? 'nights' : 'days';
  const coverage = finding.observedDayCount === periodDayCount ? 'complete' : 'partial';
  return t(`report.findings.frequency.${noun}.${coverage}`, {
    matchCount: finding.dates.length,
    total: finding.observedDayCount,
  });
}

export function describeFinding(
  finding: Finding,
  periodDayCount: number,
  { formatHour, formatGlucose, formatGlucoseWithUnit }: PatientFormatter,
  t: TFunction,
): FindingText {
  switch (finding.kind) {
    case 'recurring_lows':
    case 'recurring_highs':
      return {
        title: t(`report.findings.${finding.kind}.${finding.dayPart}`),
        evidence: t('report.findings.dayPartEvidence', {
          frequency: formatFrequency(finding, periodDayCount, t),
          start: formatHour(finding.startHour),
          end: formatHour(finding.endHour),
        }),
      };
    case 'highs_after_meal':
      return {
        title: t(`report.findings.highs_after_meal.${finding.meal}`),
        evidence: t('report.findings.mealEvidence', {
          frequency: formatFrequency(finding, periodDayCount, t),
          time: formatHour(Math.round(finding.peakMinuteOfDay / MINUTES_PER_HOUR)),
        }),
      };
    case 'activity_difference': {
      const direction = finding.activeAverageMgdl < finding.inactiveAverageMgdl ? 'lower' : 'higher';
      return {
        title: t(`report.findings.activity_difference.${direction}`),
        evidence: t('report.findings.activityEvidence', {
          activeAverage: formatGlucoseWithUnit(finding.activeAverageMgdl),
          activeCount: finding.dates.length,
          inactiveAverage: formatGlucose(finding.inactiveAverageMgdl),
          inactiveCount: finding.observedDayCount - finding.dates.length,
        }),
      };
    }
  }
}
