import { useState, type ReactNode } from 'react';
import type { Exercise } from '@/lib/exercises/exerciseCatalog';
import { ExerciseEnding } from './ExerciseEnding';
import { ExerciseIntroduction, type SessionOptions } from './ExerciseIntroduction';
import { ExercisePlayer } from './ExercisePlayer';

type SessionState = { phase: 'introduction' } | ({ phase: 'playing' | 'ended' } & SessionOptions);

export function ExerciseSession({ exercise }: { exercise: Exercise }): ReactNode {
  const [state, setState] = useState<SessionState>({ phase: 'introduction' });
  switch (state.phase) {
    case 'introduction':
      return (
        <ExerciseIntroduction
          exercise={exercise}
          onStart={(options) => setState({ ...options, phase: 'playing' })}
        />
      );
    case 'playing':
      return (
        <ExercisePlayer
          exercise={exercise}
          durationMinutes={state.durationMinutes}
          onFinish={() => setState({ ...state, phase: 'ended' })}
        />
      );
    case 'ended':
      return (
        <ExerciseEnding
          exercise={exercise}
          initialIntensity={state.initialIntensity}
          onRestart={() => setState({ phase: 'introduction' })}
        />
      );
  }
}
