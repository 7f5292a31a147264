import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '@/components/navigation/closeScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Illustration } from '@/components/ui/Illustration';
import type { Tone } from '@/lib/theme/tokens';
import { CallLayout } from './CallLayout';

interface CallNoticeProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Explains why there is no call. `children` are the actions. */
export function CallNotice({ icon, tone, ...textProps }: CallNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CallLayout title={t('appointments.videoVisit')} onClose={closeScreen}>
      <EmptyState {...textProps} illustration={<Illustration icon={icon} tone={tone} />} />
    </CallLayout>
  );
}
