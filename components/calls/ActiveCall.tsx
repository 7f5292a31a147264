import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { requestConfirmation } from '@/components/ui/sheets';
import { SECOND_MS } from '@/domain/calendar';
import type { Appointment } from '@/lib/api/generated';
import { usePeer } from '@/lib/appointments/usePeer';
import { formatCallDuration } from '@/lib/calls/callDuration';
import type { Call } from '@/lib/calls/useCall';
import { showErrorToast, showSuccessToast } from '@/lib/feedback/toasts';
import { useNow } from '@/lib/format/useNow';
import { CallButton } from './CallButton';
import { CallControls } from './CallControls';
import { CallLayout } from './CallLayout';
import { CallVideo } from './CallVideo';

function ElapsedTime({ startedAt }: { startedAt: string }): ReactNode {
  return formatCallDuration(useNow(SECOND_MS) - Date.parse(startedAt));
}

export function ActiveCall({
  appointment,
  controller,
  snapshot,
}: Call & { appointment: Appointment }): ReactNode {
  const { t } = useTranslation();
  const peer = usePeer(appointment);
  const startedAt = snapshot.serverState?.startedAt;

  /** Asks first once both parties have joined, because a completed visit cannot be joined again. */
  async function requestEnd(): Promise<void> {
    const isConfirmed =
      !startedAt ||
      (await requestConfirmation({
        title: t('calls.endTitle'),
        message: t('calls.endMessage'),
        confirmLabel: t('calls.endVisit'),
        cancelLabel: t('calls.stay'),
        isDestructive: true,
      }));
    if (isConfirmed) await controller.endCall();
  }

  function openReport(): void {
    router.push(`/patients/${appointment.patientId}`);
    showSuccessToast(t('calls.continuesBehindReport'));
  }

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(true, () => void requestEnd());

  const footer = (
    <CallControls settings={snapshot} onChange={controller.updateMedia}>
      <CallButton
        icon="camera-reverse"
        label={t('calls.flip')}
        isDisabled={snapshot.isCameraOff}
        onPress={() => void controller.flipCamera().catch(showErrorToast)}
      />
      <CallButton icon="call" label={t('calls.end')} variant="danger" onPress={() => void requestEnd()} />
    </CallControls>
  );
  return (
    <CallLayout
      title={peer.name}
      subtitle={startedAt ? <ElapsedTime startedAt={startedAt} /> : t('appointments.videoVisit')}
      footer={footer}
    >
      <CallVideo snapshot={snapshot} peerName={peer.name} />
      {peer.hasSharedReport && (
        <Button
          label={t('appointments.openReport')}
          icon="stats-chart"
          variant="tonal"
          size="small"
          onPress={openReport}
        />
      )}
    </CallLayout>
  );
}
