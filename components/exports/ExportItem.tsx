import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { useShareExport, type ExportKind } from '@/lib/exports/useShareExport';
import { useTheme } from '@/lib/theme/useTheme';

const EXPORT_ICONS: Record<ExportKind, IconName> = { logbook: 'grid', account: 'archive' };

/** A list item that downloads one export and opens the share sheet. Only patients have a `logbook`. */
export function ExportItem({ kind }: { kind: ExportKind }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mutate: shareExport, isPending } = useShareExport(kind);
  return (
    <ListItem
      icon={EXPORT_ICONS[kind]}
      title={t(`dataExports.${kind}.title`)}
      subtitle={t(isPending ? 'dataExports.preparing' : `dataExports.${kind}.description`)}
      trailing={
        isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : <Icon name="share-outline" />
      }
      onPress={() => {
        if (!isPending) shareExport();
      }}
    />
  );
}
