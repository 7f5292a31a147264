import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { VoiceLayout, type StepActions } from './VoiceLayout';

export function TranscribingStep({ actions }: { actions: StepActions }): ReactNode {
  const { t } = useTranslation();
  return (
    <VoiceLayout
      actions={actions}
      inputMethod="text"
      primaryButton={<Button label={t('common.loading')} isLoading onPress={() => undefined} />}
    >
      <Banner tone="primary" icon="pulse" message={t('voice.transcribing')} />
      <SectionHeader title={t('voice.reviewTitle')} />
      <ListSkeleton rowCount={1} />
      <ListSkeleton rowCount={1} />
    </VoiceLayout>
  );
}
