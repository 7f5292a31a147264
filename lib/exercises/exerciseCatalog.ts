import type { exercises as exerciseText } from '@/lib/i18n/locales/en/exercises';

export type ExerciseId = keyof typeof exerciseText.catalog;
export type StepId = keyof typeof exerciseText.steps;

export interface ExerciseStep {
  /** Selects the step's title and instruction. */
  id: StepId;
  durationSeconds: number;
  /** From 0 to 1. The exercise's picture reaches this value at the end of the step. */
  animationTarget: number;
  /** The part of the body that the picture highlights. */
  muscleGroup?: MuscleGroup;
}

export interface Exercise {
  id: ExerciseId;
  steps: ExerciseStep[];
  /** The default length. `steps` repeat to fill it. */
  durationMinutes: number;
  /** The lengths to choose from. Only an exercise without them has previous and next controls. */
  durationOptionsMinutes?: number[];
  /** Asks for a rating before and after the exercise. */
  hasIntensityRating?: boolean;
}

const MUSCLE_GROUPS = ['hands', 'arms', 'shoulders', 'face', 'stomach', 'legs'] as const;
export type MuscleGroup = (typeof MUSCLE_GROUPS)[number];

export const EXERCISES: Record<ExerciseId, Exercise> = {
  breathing: {
    id: 'breathing',
    durationMinutes: 3,
    durationOptionsMinutes: [1, 3, 5, 10],
    steps: [
      { id: 'inhale', durationSeconds: 4, animationTarget: 1 },
      { id: 'exhale', durationSeconds: 6, animationTarget: 0 },
    ],
  },
  grounding: {
    id: 'grounding',
    durationMinutes: 4,
    steps: [
      { id: 'sight', durationSeconds: 60, animationTarget: 0.2 },
      { id: 'touch', durationSeconds: 60, animationTarget: 0.4 },
      { id: 'hearing', durationSeconds: 50, animationTarget: 0.6 },
      { id: 'smell', durationSeconds: 40, animationTarget: 0.8 },
      { id: 'taste', durationSeconds: 30, animationTarget: 1 },
    ],
  },
  urgeSurfing: {
    id: 'urgeSurfing',
    durationMinutes: 5,
    hasIntensityRating: true,
    steps: [
      { id: 'nameUrge', durationSeconds: 40, animationTarget: 0.4 },
      { id: 'locateUrge', durationSeconds: 50, animationTarget: 0.7 },
      { id: 'breatheWithUrge', durationSeconds: 60, animationTarget: 1 },
      { id: 'observePeak', durationSeconds: 60, animationTarget: 0.9 },
      { id: 'observeChange', durationSeconds: 50, animationTarget: 0.3 },
      { id: 'chooseAction', durationSeconds: 40, animationTarget: 0 },
    ],
  },
  recharge: {
    id: 'recharge',
    durationMinutes: 3,
    steps: [
      { id: 'startBreak', durationSeconds: 25, animationTarget: 0.2 },
      { id: 'acknowledgeEffort', durationSeconds: 30, animationTarget: 0.4 },
      { id: 'rememberOthers', durationSeconds: 30, animationTarget: 0.6 },
      { id: 'speakKindly', durationSeconds: 35, animationTarget: 0.8 },
      { id: 'recallAchievement', durationSeconds: 30, animationTarget: 0.9 },
      { id: 'planRest', durationSeconds: 30, animationTarget: 1 },
    ],
  },
  muscleRelaxation: {
    id: 'muscleRelaxation',
    durationMinutes: 4,
    steps: [
      { id: 'getComfortable', durationSeconds: 25, animationTarget: 1 },
      ...MUSCLE_GROUPS.flatMap((muscleGroup): ExerciseStep[] => [
        { id: muscleGroup, muscleGroup, durationSeconds: 10, animationTarget: 0 },
        { id: 'release', muscleGroup, durationSeconds: 20, animationTarget: 1 },
      ]),
      { id: 'restBody', durationSeconds: 35, animationTarget: 1 },
    ],
  },
};
