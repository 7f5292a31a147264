import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { confirmAction } from '@/components/ui/sheets';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { IMPORT_FORMAT_NAMES } from '@/domain/imports';
import { fetchNextPage } from '@/lib/api/fetchNextPage';
import type { ImportSummary } from '@/lib/api/generated';
import { getCountOptions } from '@/lib/format/countOptions';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { formatDateSpan, sumEntryCounts } from '@/lib/imports/importText';
import { useUndoImport } from '@/lib/imports/useImports';
import { useTheme } from '@/lib/theme/useTheme';

function PastImportItem({ summary }: { summary: ImportSummary }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = usePatientFormatter();
  const { mutate: undoImport, isPending } = useUndoImport();
  const entries = t('imports.entryCount', getCountOptions(sumEntryCounts(summary.entryCounts), formatter));
  const date = formatter.formatDate(formatter.getDate(summary.createdAt), 'withYear');

  function confirmUndo(): void {
    confirmAction({
      title: t('imports.history.undoTitle'),
      message: t('imports.history.undoMessage', { entries, date, fileName: summary.fileName }),
      confirmLabel: t('imports.history.undo'),
      cancelLabel: t('imports.history.keep'),
      isDestructive: true,
      onConfirm: () => undoImport(summary.id),
    });
  }

  return (
    <ListItem
      title={IMPORT_FORMAT_NAMES[summary.format]}
      subtitle={`${entries}\n${formatDateSpan(summary.firstOccurredAt, summary.lastOccurredAt, formatter)}`}
      badge={!isPending && <Badge label={t('common.undo')} icon="arrow-undo" tone="primary" />}
      trailing={isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />}
      isDisabled={isPending}
      onPress={confirmUndo}
    />
  );
}

/** Renders nothing without past imports, or when the screen's offline banner explains their absence. */
export function ImportHistory({ query }: { query: UseInfiniteQueryResult<ImportSummary[]> }): ReactNode {
  const { t } = useTranslation();
  if (query.data ? query.data.length === 0 : query.isPaused) return null;
  return (
    <>
      <SectionHeader title={t('imports.history.title')} />
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(summaries) => (
          <ListCard>
            {summaries.map((summary) => (
              <PastImportItem key={summary.id} summary={summary} />
            ))}
          </ListCard>
        )}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          label={t('imports.showMore')}
          variant="plain"
          isLoading={query.isFetchingNextPage}
          onPress={() => void fetchNextPage(query)}
        />
      )}
    </>
  );
}
