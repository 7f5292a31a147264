import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { Finding, PatientReport } from '@/lib/api/generated';
import { DisplayProfileContext } from '@/lib/format/usePatientFormatter';
import type { FindingText } from '@/lib/report/findingText';
import { DailyAverageCard } from './DailyAverageCard';
import { DailyPatternCard } from './DailyPatternCard';
import { DailyTotalsCard } from './DailyTotalsCard';
import { FiguresCard } from './FiguresCard';
import { FindingsSection } from './FindingsSection';
import { MedicationsSection } from './MedicationsSection';
import { MoodCountsCard } from './MoodCountsCard';
import { NotEnoughDataState } from './NotEnoughDataState';
import { TimeInRangeCard } from './TimeInRangeCard';

interface ReportViewProps {
  report: PatientReport;
  /** Opens `finding.dates`. Without it, findings are not pressable. */
  onOpenFinding?: (finding: Finding, text: FindingText) => void;
  /** Shown under "Not enough data". */
  emptyActions?: ReactNode;
}

/** Every card of a report, in the patient's unit and time zone, for either role. Place it in a scroll view. */
export function ReportView({ report, onOpenFinding, emptyActions }: ReportViewProps): ReactNode {
  const displayProfile = useMemo(
    () => ({ ...report.targetRange, unit: report.patient.unit, timezone: report.period.timeZone }),
    [report],
  );
  return (
    <DisplayProfileContext value={displayProfile}>
      <View style={layoutStyles.column}>
        {report.glucose ? (
          <TimeInRangeCard report={report} bandCounts={report.glucose.bandCounts} />
        ) : (
          <NotEnoughDataState report={report}>{emptyActions}</NotEnoughDataState>
        )}
        <FiguresCard report={report} />
        {report.glucose && (
          <>
            <DailyPatternCard report={report} />
            <FindingsSection report={report} onOpenFinding={onOpenFinding} />
            <DailyAverageCard report={report} />
          </>
        )}
        <DailyTotalsCard report={report} />
        <MoodCountsCard moodCounts={report.moodCounts} />
        <MedicationsSection medications={report.medications} />
      </View>
    </DisplayProfileContext>
  );
}
