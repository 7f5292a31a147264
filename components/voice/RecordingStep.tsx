import { selectionAsync } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { ThemedText } from '@/components/ui/ThemedText';
import { SECOND_MS } from '@/domain/calendar';
import { useNow } from '@/lib/format/useNow';
import { SILENT_LEVELS, type RecordingState } from '@/lib/voice/speechAttempt';
import { ExampleCard } from './ExampleCard';
import { LevelMeter } from './LevelMeter';
import { VoiceLayout, type StepActions } from './VoiceLayout';

interface RecordingStepProps {
  /** Null until the microphone is open. */
  recording: RecordingState | null;
  /** The open follow-up question, if any. */
  question?: string;
  actions: StepActions;
}

const WARNING_THRESHOLD_SECONDS = 10;

function RecordingStatus({ recording }: { recording: RecordingState }): ReactNode {
  const { t } = useTranslation();
  const { levels, partialTranscript } = useStore(recording.progress);
  const seconds = Math.max(0, Math.round((recording.deadlineMs - useNow(SECOND_MS)) / SECOND_MS));

  // A haptic signals the start, because the microphone would record a screen reader's announcement.
  useEffect(() => {
    void selectionAsync();
  }, []);

  return (
    <>
      <LevelMeter levels={levels} isActive />
      <Badge
        icon="radio-button-on"
        tone={seconds <= WARNING_THRESHOLD_SECONDS ? 'warning' : 'primary'}
        label={t('voice.listening', { seconds })}
      />
      {partialTranscript !== '' && <ThemedText align="center">{partialTranscript}</ThemedText>}
    </>
  );
}

export function RecordingStep({ recording, question, actions }: RecordingStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <VoiceLayout
      actions={actions}
      inputMethod="text"
      primaryButton={
        <Button
          label={t('voice.stop')}
          icon="stop"
          isDisabled={!recording}
          onPress={() => recording?.stop()}
        />
      }
    >
      <Card style={styles.card}>
        <ThemedText role="heading" variant="subtitle" align="center">
          {question ?? t('voice.prompt')}
        </ThemedText>
        {recording ? (
          <RecordingStatus recording={recording} />
        ) : (
          <>
            <LevelMeter levels={SILENT_LEVELS} isActive={false} />
            <Badge label={t('voice.starting')} />
          </>
        )}
      </Card>
      <ExampleCard isAnswer={question !== undefined} />
      <Footnote icon="lock-closed-outline" text={t(`voice.privacy.${recording?.location ?? 'starting'}`)} />
    </VoiceLayout>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
