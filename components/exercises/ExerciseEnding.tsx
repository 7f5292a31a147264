import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { CrisisHelpButton } from '@/components/crisisHelp/CrisisHelpButton';
import { closeScreen } from '@/components/navigation/closeScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import type { Exercise } from '@/lib/exercises/exerciseCatalog';
import { ExerciseHeader } from './ExerciseHeader';
import { EXERCISE_ICONS } from './exerciseIcons';
import { IntensityCard } from './IntensityCard';

interface ExerciseEndingProps {
  exercise: Exercise;
  initialIntensity: number | null;
  onRestart: () => void;
}

function IntensityChange({ before, after }: { before: number; after: number }): ReactNode {
  const { t } = useTranslation();
  const direction = after < before ? 'decreased' : 'increased';
  const message = t(`exercises.intensity.${after === before ? 'unchanged' : direction}`, { before, after });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Banner tone="primary" icon={after < before ? 'trending-down' : 'heart'} message={message} />;
}

export function ExerciseEnding({ exercise, initialIntensity, onRestart }: ExerciseEndingProps): ReactNode {
  const { t } = useTranslation();
  const { id, hasIntensityRating } = exercise;
  const [finalIntensity, setFinalIntensity] = useState<number | null>(null);
  const endingTitle = t(`exercises.catalog.${id}.endingTitle`);

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(endingTitle);
  }, [endingTitle]);

  const actions = (
    <View style={layoutStyles.wrappingRow}>
      <Button label={t('exercises.repeat')} icon="refresh" variant="tonal" isInRow onPress={onRestart} />
      <Button label={t('common.done')} isInRow onPress={closeScreen} />
    </View>
  );
  return (
    <Screen title={t(`exercises.catalog.${id}.title`)} footer={actions}>
      <ExerciseHeader
        icon="checkmark"
        color={EXERCISE_ICONS[id].color}
        title={endingTitle}
        message={t(`exercises.catalog.${id}.ending`)}
      />
      {hasIntensityRating && (
        <>
          <IntensityCard
            title={t('exercises.intensity.after')}
            value={finalIntensity}
            onChange={setFinalIntensity}
          />
          {initialIntensity !== null && finalIntensity !== null && (
            <IntensityChange before={initialIntensity} after={finalIntensity} />
          )}
          <CrisisHelpButton />
        </>
      )}
    </Screen>
  );
}
