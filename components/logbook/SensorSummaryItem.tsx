import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { ListItem } from '@/components/ui/ListItem';
import { calculateSum } from '@/domain/numbers';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import type { SensorSummaryRow } from '@/lib/logbook/logbookRows';

export function SensorSummaryItem({
  row,
  onToggle,
}: {
  row: SensorSummaryRow;
  onToggle: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatGlucose, formatGlucoseWithUnit } = usePatientFormatter();
  const { valuesMgdl, isExpanded } = row;
  return (
    <ListItem
      icon="pulse"
      title={t('logbook.sensorReadings', { count: valuesMgdl.length })}
      subtitle={t('logbook.sensorSummary', {
        min: formatGlucose(Math.min(...valuesMgdl)),
        max: formatGlucoseWithUnit(Math.max(...valuesMgdl)),
        average: formatGlucose(calculateSum(valuesMgdl) / valuesMgdl.length),
      })}
      aria-expanded={isExpanded}
      trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" size={20} />}
      onPress={onToggle}
    />
  );
}
