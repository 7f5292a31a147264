import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { DATE_ORDERS } from '@/domain/imports';
import { isConnectionError } from '@/lib/api/errors';
import { useFormatter } from '@/lib/format/useFormatter';
import { getAmbiguousDate, getImportErrorMessage } from '@/lib/imports/importText';
import type { ImportRequest } from '@/lib/imports/uploadImport';

interface PreviewErrorStateProps {
  error: unknown;
  request: ImportRequest;
  onRetry: (request: ImportRequest) => void;
  onSelectFile: () => void;
}

/** Asks for the date order when the file needs one, and otherwise names the cause of the failure. */
export function PreviewErrorState({
  error,
  request,
  onRetry,
  onSelectFile,
}: PreviewErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const ambiguousDate = getAmbiguousDate(error);

  if (ambiguousDate) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('imports.dateOrderTitle')}
        message={t('imports.dateOrderMessage', { example: ambiguousDate.text })}
      >
        {DATE_ORDERS.map((dateOrder) => (
          <Button
            key={dateOrder}
            label={formatDate(ambiguousDate.datesByOrder[dateOrder], 'withYear')}
            variant="tonal"
            onPress={() => onRetry({ ...request, dateOrder })}
          />
        ))}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('imports.errors.title')}
      message={request.document.name}
    >
      <Banner tone="danger" icon="alert-circle" message={getImportErrorMessage(error, t)} />
      {isConnectionError(error) && (
        <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry(request)} />
      )}
      <Button label={t('imports.chooseAnother')} variant="tonal" onPress={onSelectFile} />
    </EmptyState>
  );
}
