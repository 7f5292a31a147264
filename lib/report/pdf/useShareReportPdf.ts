import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getPeriodWindow } from '@/domain/report/period';
import type { PatientReport } from '@/lib/api/generated';
import { useFormatOptions } from '@/lib/format/useFormatter';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { listRecords } from '@/lib/sync/recordQueries';
import { useRecordStore } from '@/lib/sync/useRecords';
import { getPageLayout } from './page';
import { renderReportDocument } from './reportDocument';

export type PdfContent = 'summary' | 'withLogbook';

/** Prints the signed-in patient's `report` on the phone and opens the share sheet. It works offline. */
export function useShareReportPdf(report: PatientReport): UseMutationResult<void, Error, PdfContent> {
  const { t, regionCode } = useFormatOptions();
  const formatter = usePatientFormatter();
  const recordStore = useRecordStore();
  const { exportedFiles } = useDeviceServices();
  const { period } = report;
  return useMutation({
    async mutationFn(content) {
      const entries =
        content === 'withLogbook' ? await listRecords(recordStore, 'entries', getPeriodWindow(period)) : [];
      const uri = await exportedFiles.printPdf(
        `evenday-report-${period.startDate}_${period.endDate}.pdf`,
        renderReportDocument({ report, formatter, t }, entries.reverse()),
        getPageLayout(regionCode),
      );
      await exportedFiles.shareFile(uri, 'pdf');
    },
  });
}
