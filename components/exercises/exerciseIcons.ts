import type { IconTileProps } from '@/components/ui/IconTile';
import type { ExerciseId } from '@/lib/exercises/exerciseCatalog';

export const EXERCISE_ICONS: Record<ExerciseId, Required<IconTileProps>> = {
  breathing: { icon: 'leaf', color: 'primary' },
  grounding: { icon: 'hand-left', color: 'insulin' },
  urgeSurfing: { icon: 'waves', color: 'carbs' },
  recharge: { icon: 'sunny', color: 'highMark' },
  muscleRelaxation: { icon: 'body', color: 'activity' },
};
