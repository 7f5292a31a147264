import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportOverview } from '@/components/imports/ImportOverview';
import { ImportProgressState } from '@/components/imports/ImportProgressState';
import { ImportReviewScreen } from '@/components/imports/ImportReviewScreen';
import { PreviewErrorState } from '@/components/imports/PreviewErrorState';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { showErrorToast } from '@/lib/feedback/toasts';
import { usePreviewImport } from '@/lib/imports/useImports';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';

export default function ImportsRoute(): ReactNode {
  const { t } = useTranslation();
  const { pickDocument } = useDeviceServices();
  const { timezone } = useUser();
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const preview = usePreviewImport(setUploadedFraction);

  function selectFile(): void {
    pickDocument().then((document) => {
      if (document) preview.mutate({ document, timezone });
    }, showErrorToast);
  }

  if (preview.isIdle) return <ImportOverview onSelectFile={selectFile} />;
  if (preview.isSuccess) {
    return (
      <ImportReviewScreen
        request={preview.variables}
        preview={preview.data}
        onChangeRequest={preview.mutate}
        onClose={preview.reset}
      />
    );
  }
  return (
    <Screen title={t('imports.fileTitle')}>
      {preview.isError ? (
        <PreviewErrorState
          error={preview.error}
          request={preview.variables}
          onRetry={preview.mutate}
          onSelectFile={selectFile}
        />
      ) : (
        <ImportProgressState
          title={t(uploadedFraction < 1 ? 'imports.progress.upload' : 'imports.progress.parse')}
          message={t('imports.progress.previewMessage')}
          fraction={uploadedFraction}
        />
      )}
      <Button label={t('common.cancel')} variant="plain" onPress={preview.reset} />
    </Screen>
  );
}
