import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { GlucoseBand } from '@/domain/glucose';
import { GLUCOSE_BAND_STYLES } from './glucoseBandStyles';

export function GlucoseBandBadge({
  band,
  hasIcon = true,
}: {
  band: GlucoseBand;
  hasIcon?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { tone, icon } = GLUCOSE_BAND_STYLES[band];
  return <Badge label={t(`entries.bands.${band}`)} tone={tone} icon={hasIcon ? icon : undefined} />;
}
