import type { IconTileProps } from '@/components/ui/IconTile';
import type { EntryType } from '@/domain/entries';

export const ENTRY_ICONS: Record<EntryType, Required<IconTileProps>> = {
  glucose: { icon: 'water', color: 'inRange' },
  carbs: { icon: 'restaurant', color: 'carbs' },
  insulin: { icon: 'syringe', color: 'insulin' },
  activity: { icon: 'walk', color: 'activity' },
  medication: { icon: 'medkit', color: 'primary' },
  a1c: { icon: 'flask', color: 'primary' },
};
