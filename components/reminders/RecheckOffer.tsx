import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useScheduleRecheck } from '@/lib/reminders/useRecheck';

/** The offer inside the low-glucose alert. It confirms in place, so that the care plan stays on screen. */
export function RecheckOffer(): ReactNode {
  const { t } = useTranslation();
  const { data: feedback, mutate, isPending } = useMutation({ mutationFn: useScheduleRecheck() });
  if (feedback) {
    const tone = feedback.type === 'success' ? 'success' : 'danger';
    return <Banner icon="alarm" tone={tone} message={feedback.message} action={feedback.action} />;
  }
  return (
    <Button
      label={t('reminders.recheck.low.button')}
      icon="alarm-outline"
      variant="tonal"
      isLoading={isPending}
      onPress={() => mutate('low')}
    />
  );
}
