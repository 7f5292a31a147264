import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSection } from '@/components/exports/ExportSection';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { IMPORT_FORMAT_NAMES, IMPORT_FORMATS } from '@/domain/imports';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { MAX_IMPORT_MEGABYTES } from '@/lib/imports/importText';
import { useImportList } from '@/lib/imports/useImports';
import { IMPORT_FORMAT_ICONS } from './importFormatIcons';
import { ImportHistory } from './ImportHistory';

export function ImportOverview({ onSelectFile }: { onSelectFile: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const importsQuery = useImportList();
  return (
    <Screen title={t('imports.title')} onRefresh={importsQuery.refetch}>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('imports.offline')} />}
      <EmptyState
        icon="download-outline"
        title={t('imports.introTitle')}
        message={t('imports.introMessage', { megabytes: MAX_IMPORT_MEGABYTES })}
      >
        <Button
          label={t('imports.chooseFile')}
          icon="folder-open-outline"
          isDisabled={!isOnline}
          onPress={onSelectFile}
        />
      </EmptyState>
      <ImportHistory query={importsQuery} />
      <ListSection title={t('imports.sourcesTitle')}>
        {IMPORT_FORMATS.map((format) => (
          <ListItem
            key={format}
            {...IMPORT_FORMAT_ICONS[format]}
            title={IMPORT_FORMAT_NAMES[format]}
            subtitle={t(`imports.sources.${format}`)}
          />
        ))}
      </ListSection>
      <ExportSection title={t('imports.exportTitle')} />
    </Screen>
  );
}
