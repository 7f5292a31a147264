import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import type { SensorSummaryRow } from '@/lib/logbook/logbookRows';
import { formatSensorSummary } from '@/lib/logbook/sensorSummary';

export function SensorSummaryItem({
  row,
  onToggle,
}: {
  row: SensorSummaryRow;
  onToggle: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const { valuesMgdl, isExpanded } = row;
  return (
    <ListItem
      icon="pulse"
      title={t('logbook.sensorReadings', { count: valuesMgdl.length })}
      subtitle={formatSensorSummary(valuesMgdl, formatter, t)}
      aria-expanded={isExpanded}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={20} />}
      onPress={onToggle}
    />
  );
}
