import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_REPORT_DAY_COUNT } from '@/components/report/PeriodSelector';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { QueryContent } from '@/components/ui/QueryContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { LocalDate } from '@/domain/calendar';
import { dismissAllSheets } from '@/lib/feedback/sheetQueue';
import { DisplayProfileContext } from '@/lib/format/usePatientFormatter';
import { useSharedPatient, type LogbookFilter } from '@/lib/patients/usePatientData';
import { SPACING } from '@/lib/theme/tokens';
import { SharedCarePlan } from './SharedCarePlan';
import { SharedLogbook } from './SharedLogbook';
import { SharedReport } from './SharedReport';

const SECTIONS = ['report', 'logbook', 'carePlan'] as const;

/** A patient's health data. It must be mounted only while that patient gives consent. */
export function PatientSections({ patientId }: { patientId: string }): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('report');
  const [dayCount, setDayCount] = useState(DEFAULT_REPORT_DAY_COUNT);
  const [logbookFilter, setLogbookFilter] = useState<LogbookFilter>({});
  const patientQuery = useSharedPatient(patientId);

  // An open sheet can show the patient's figures, so it closes when consent ends.
  useEffect(() => dismissAllSheets, []);

  function openLogbookDate(endDate: LocalDate): void {
    setLogbookFilter({ endDate });
    setSection('logbook');
  }

  return (
    <>
      <View style={[layoutStyles.pageMargins, styles.header]}>
        <SegmentedControl
          label={t('patients.patient')}
          options={SECTIONS}
          getOptionLabel={(option) => t(`patients.sections.${option}`)}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'report' ? (
        <SharedReport
          patientId={patientId}
          dayCount={dayCount}
          onChangeDayCount={setDayCount}
          onOpenDate={openLogbookDate}
        />
      ) : (
        <QueryContent query={patientQuery} isFullScreen>
          {(patient) => (
            <DisplayProfileContext value={patient}>
              {section === 'logbook' ? (
                <SharedLogbook
                  patientId={patientId}
                  filter={logbookFilter}
                  onChangeFilter={setLogbookFilter}
                />
              ) : (
                <SharedCarePlan patient={patient} onRefresh={patientQuery.refetch} />
              )}
            </DisplayProfileContext>
          )}
        </QueryContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
