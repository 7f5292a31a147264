import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GlucoseAlert } from '@/components/glucose/GlucoseAlert';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import type { EntryType } from '@/domain/entries';
import type { ImportResult } from '@/lib/api/generated';
import { showSheet } from '@/lib/feedback/sheetQueue';
import { getCountOptions } from '@/lib/format/countOptions';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { describeImportAlert, sumEntryCounts } from '@/lib/imports/importText';
import type { ImportRequest } from '@/lib/imports/uploadImport';
import { useConfirmImport, type ImportProgress } from '@/lib/imports/useImports';
import { EntryCountsSection } from './EntryCountsSection';
import { FileDetailsCard } from './FileDetailsCard';
import { ImportCompleteState } from './ImportCompleteState';
import { ImportProgressState } from './ImportProgressState';
import { OmittedRowsSection } from './OmittedRowsSection';

interface ImportReviewScreenProps {
  request: ImportRequest;
  preview: ImportResult;
  onChangeRequest: (request: ImportRequest) => void;
  onClose: () => void;
}

/** Shows the preview of a file, then the progress and the result of its import. */
export function ImportReviewScreen({
  request,
  preview,
  onChangeRequest,
  onClose,
}: ImportReviewScreenProps): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const [excludedTypes, setExcludedTypes] = useState<EntryType[]>([]);
  const [{ phase, fraction }, setProgress] = useState<ImportProgress>({ phase: 'upload', fraction: 0 });
  const confirmation = useConfirmImport(setProgress, ({ alertCounts }) => {
    const alert = describeImportAlert(alertCounts, formatter, t);
    if (alert) void showSheet((close) => <GlucoseAlert {...alert} onClose={close} />);
  });
  const entryCount = sumEntryCounts(preview.entryCounts, excludedTypes);
  const startImport = (): void => confirmation.mutate({ ...request, excludedTypes });

  if (confirmation.isSuccess) {
    return (
      <Screen title={t('imports.fileTitle')}>
        <ImportCompleteState result={confirmation.data} onClose={onClose} />
      </Screen>
    );
  }
  if (confirmation.isPending) {
    return (
      <Screen title={t('imports.fileTitle')}>
        <ImportProgressState
          title={t(`imports.progress.${phase === 'upload' && fraction === 1 ? 'store' : phase}`)}
          message={t('imports.progress.importMessage')}
          fraction={fraction}
        />
      </Screen>
    );
  }

  const footer = entryCount > 0 && (
    <>
      <ErrorBanner error={confirmation.error} onRetry={startImport} />
      <Button
        label={t('imports.confirm', getCountOptions(entryCount, formatter))}
        icon="checkmark"
        onPress={startImport}
      />
    </>
  );
  return (
    <Screen title={t('imports.fileTitle')} footer={footer}>
      <FileDetailsCard
        fileName={request.document.name}
        preview={preview}
        onChangeTimeZone={(timezone) => onChangeRequest({ ...request, timezone })}
      />
      <EntryCountsSection preview={preview} excludedTypes={excludedTypes} onChange={setExcludedTypes} />
      <OmittedRowsSection preview={preview} />
      <Button label={t('common.cancel')} variant="plain" onPress={onClose} />
    </Screen>
  );
}
