import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requestChoice } from '@/components/ui/sheets';
import type { PatientReport } from '@/lib/api/generated';
import { useShareReportPdf, type PdfContent } from '@/lib/report/pdf/useShareReportPdf';

export function SharePdfButton({ report }: { report: PatientReport }): ReactNode {
  const { t } = useTranslation();
  const { mutate: sharePdf, isPending } = useShareReportPdf(report);

  async function selectContent(): Promise<void> {
    const content = await requestChoice<PdfContent>(
      { title: t('report.pdf.share'), message: t('report.pdf.shareMessage') },
      [
        {
          value: 'summary',
          icon: 'document-text',
          label: t('report.pdf.summary'),
          description: t('report.pdf.summaryDescription'),
        },
        {
          value: 'withLogbook',
          icon: 'documents',
          label: t('report.pdf.withLogbook'),
          description: t('report.pdf.withLogbookDescription'),
        },
      ],
    );
    if (content) sharePdf(content);
  }

  return (
    <Button
      label={t('report.pdf.button')}
      accessibilityLabel={t('report.pdf.share')}
      icon="share-outline"
      variant="tonal"
      size="header"
      isLoading={isPending}
      onPress={() => void selectContent()}
    />
  );
}
