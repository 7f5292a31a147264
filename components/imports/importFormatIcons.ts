import type { IconTileProps } from '@/components/ui/IconTile';
import type { ImportFormat } from '@/domain/imports';

export const IMPORT_FORMAT_ICONS: Record<ImportFormat, IconTileProps> = {
  dexcom_clarity: { icon: 'pulse', color: 'inRange' },
  libreview: { icon: 'radio-button-on', color: 'highText' },
  mysugr: { icon: 'water', color: 'insulin' },
  evenday: { icon: 'sunny' },
};
