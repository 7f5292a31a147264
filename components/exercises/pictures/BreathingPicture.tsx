import type { ReactNode } from 'react';
import { ThemedText } from '@/components/ui/ThemedText';
import { applyOpacity } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { useStepAnimation, type PictureProps } from './pictureAnimation';
import { ScalingDisc } from './ScalingDisc';

/** Discs that grow with the in-breath and shrink with the out-breath, around a countdown. */
export function BreathingPicture(props: PictureProps): ReactNode {
  const { colors } = useTheme();
  const progress = useStepAnimation(props);
  return (
    <>
      <ScalingDisc color={colors.primaryContainer} progress={progress} minScale={0.62} maxScale={1} />
      <ScalingDisc
        color={applyOpacity(colors.primary, 0.2)}
        progress={progress}
        minScale={0.52}
        maxScale={0.86}
      />
      <ScalingDisc color={colors.primary} progress={progress} minScale={0.42} maxScale={0.72} />
      <ThemedText variant="display" color="onPrimary" maxScale={1}>
        {props.remainingStepSeconds}
      </ThemedText>
    </>
  );
}
