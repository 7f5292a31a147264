import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import type { IconName } from '@/components/ui/Icon';
import type { IncompleteState } from '@/lib/voice/speechAttempt';
import { VoiceLayout, type StepActions } from './VoiceLayout';

const ICONS: Record<IncompleteState['status'], IconName> = {
  interrupted: 'pause',
  transcriptionFailed: 'cloud-offline',
  captureFailed: 'mic-off',
  noSpeech: 'ear',
};

export function RecoveryStep({
  state,
  actions,
}: {
  state: IncompleteState;
  actions: StepActions;
}): ReactNode {
  const { t } = useTranslation();
  const title = t(`voice.${state.status}.title`);
  const hasRecording = 'submit' in state;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const recordButton = (
    <Button
      variant={hasRecording ? 'tonal' : 'primary'}
      icon="mic"
      label={t('voice.recordAgain')}
      onPress={actions.onSpeak}
    />
  );
  return (
    <VoiceLayout
      actions={actions}
      inputMethod="text"
      primaryButton={
        hasRecording ? (
          <Button label={t(`voice.${state.status}.submit`)} onPress={state.submit} />
        ) : (
          recordButton
        )
      }
    >
      <EmptyState icon={ICONS[state.status]} title={title} message={t(`voice.${state.status}.message`)}>
        {hasRecording && recordButton}
      </EmptyState>
      {'error' in state && <ErrorBanner error={state.error} />}
    </VoiceLayout>
  );
}
