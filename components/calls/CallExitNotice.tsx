import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { MessageButton } from '@/components/messages/MessageButton';
import { closeScreen } from '@/components/navigation/closeScreen';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { getErrorMessage } from '@/lib/api/errors';
import type { Appointment } from '@/lib/api/generated';
import { usePeer } from '@/lib/appointments/usePeer';
import type { CallExit } from '@/lib/calls/callSnapshot';
import type { Tone } from '@/lib/theme/tokens';
import { CallNotice } from './CallNotice';

interface CallExitNoticeProps {
  appointment: Appointment;
  exit: CallExit;
  onRejoin?: () => void;
}

const EXIT_STYLES: Record<CallExit['reason'], { icon: IconName; tone: Tone; canRejoin: boolean }> = {
  completed: { icon: 'checkmark-circle-outline', tone: 'primary', canRejoin: false },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral', canRejoin: false },
  missed: { icon: 'time-outline', tone: 'warning', canRejoin: false },
  left: { icon: 'exit-outline', tone: 'primary', canRejoin: true },
  replaced: { icon: 'phone-portrait-outline', tone: 'primary', canRejoin: true },
  mediaUnavailable: { icon: 'videocam-off-outline', tone: 'warning', canRejoin: true },
  rejected: { icon: 'alert-circle-outline', tone: 'warning', canRejoin: true },
};

export function CallExitNotice({ appointment, exit, onRejoin }: CallExitNoticeProps): ReactNode {
  const { t } = useTranslation();
  const peer = usePeer(appointment);
  const { icon, tone, canRejoin } = EXIT_STYLES[exit.reason];
  const title = t(`calls.exits.${exit.reason}.title`);
  const message =
    exit.reason === 'rejected'
      ? getErrorMessage(exit.error, t)
      : t(`calls.exits.${exit.reason}.message`, { name: peer.name });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <CallNotice icon={icon} tone={tone} title={title} message={message}>
      {canRejoin && onRejoin ? (
        <Button label={t('calls.rejoin')} icon="videocam" onPress={onRejoin} />
      ) : (
        <Button label={t('common.done')} onPress={closeScreen} />
      )}
      <MessageButton recipientId={peer.id} />
    </CallNotice>
  );
}
