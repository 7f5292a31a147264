import type { IconName } from '@/components/ui/Icon';
import type { GlucoseBand } from '@/domain/glucose';
import type { ColorName, Tone } from '@/lib/theme/tokens';

/** A large fill uses the palette colour with the band's name. `markColor` has the 3:1 contrast that small marks need. */
export const GLUCOSE_BAND_STYLES: Record<GlucoseBand, { tone: Tone; icon: IconName; markColor: ColorName }> =
  {
    veryLow: { tone: 'danger', icon: 'arrow-down', markColor: 'veryLow' },
    low: { tone: 'danger', icon: 'arrow-down', markColor: 'low' },
    inRange: { tone: 'success', icon: 'checkmark-circle', markColor: 'inRange' },
    high: { tone: 'warning', icon: 'arrow-up', markColor: 'highMark' },
    veryHigh: { tone: 'warning', icon: 'arrow-up', markColor: 'veryHigh' },
  };
