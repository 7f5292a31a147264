import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '@/components/navigation/closeScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IllustrationProps } from '@/components/ui/Illustration';
import { CallLayout } from './CallLayout';

interface CallNoticeProps extends IllustrationProps, PropsWithChildren {
  title: string;
  message: string;
}

/** Explains why there is no call. `children` are the actions. */
export function CallNotice(props: CallNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CallLayout title={t('appointments.videoVisit')} onClose={closeScreen}>
      <EmptyState {...props} />
    </CallLayout>
  );
}
