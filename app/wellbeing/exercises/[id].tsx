import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ExerciseSession } from '@/components/exercises/ExerciseSession';
import { EXERCISES } from '@/lib/exercises/exerciseCatalog';

export default function ExerciseRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const exercise = Object.values(EXERCISES).find((candidate) => candidate.id === id);
  return exercise ? <ExerciseSession key={id} exercise={exercise} /> : <Redirect href="/wellbeing" />;
}
