import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MoodForm } from '@/components/moods/MoodForm';
import { MOOD_SCORES } from '@/domain/moods';

export default function NewMoodRoute(): ReactNode {
  const { score } = useLocalSearchParams<{ score?: string }>();
  return <MoodForm initialScore={MOOD_SCORES.find((moodScore) => String(moodScore) === score)} />;
}
