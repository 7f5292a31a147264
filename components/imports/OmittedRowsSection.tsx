import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ImportResult, SkippedRow } from '@/lib/api/generated';
import { getCountOptions } from '@/lib/format/countOptions';
import { useFormatter } from '@/lib/format/useFormatter';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;

function SkippedRowItem({ line, reason, entryType }: SkippedRow): ReactNode {
  const { t } = useTranslation();
  const title = [t('imports.omitted.line', { line }), entryType && t(`entries.types.${entryType}`)];
  return <ListItem title={title.filter(Boolean).join(' · ')} subtitle={t(`imports.skipReasons.${reason}`)} />;
}

/** Accounts for everything in the file that does not become an entry. */
export function OmittedRowsSection({ preview }: { preview: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  const { duplicateCount, scanCount, skippedRowCount, skippedRows } = preview;
  const groups = (
    [
      { name: 'duplicates', icon: 'checkmark-done', color: 'primary', count: duplicateCount },
      { name: 'scans', icon: 'scan', color: 'primary', count: scanCount },
      { name: 'skipped', icon: 'alert-circle', color: 'highText', count: skippedRowCount },
    ] as const
  ).filter(({ count }) => count > 0);
  if (groups.length === 0) return null;

  const hasHiddenRows = visibleRowCount < skippedRows.length;
  return (
    <>
      <ListSection title={t('imports.omitted.title')}>
        {groups.map(({ name, count, ...iconProps }) => (
          <ListItem
            key={name}
            {...iconProps}
            title={t(`imports.omitted.${name}`, getCountOptions(count, formatter))}
            subtitle={t(`imports.omitted.reasons.${name}`)}
          />
        ))}
        {skippedRows.slice(0, visibleRowCount).map((row, index) => (
          <SkippedRowItem key={index} {...row} />
        ))}
        {hasHiddenRows && (
          <ListItem
            title={t('imports.showMore')}
            titleColor="primary"
            trailing={null}
            onPress={() => setVisibleRowCount(visibleRowCount + PAGE_ROW_COUNT)}
          />
        )}
      </ListSection>
      {!hasHiddenRows && skippedRowCount > skippedRows.length && (
        <ThemedText variant="caption">
          {t('imports.omitted.truncated', { listedCount: skippedRows.length })}
        </ThemedText>
      )}
    </>
  );
}
