import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { MessageButton } from '@/components/messages/MessageButton';
import { closeScreen } from '@/components/navigation/closeScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Appointment } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { usePeer } from '@/lib/appointments/usePeer';
import type { JoinSettings, MediaSettings } from '@/lib/calls/callSnapshot';
import { useCapturePermissions } from '@/lib/calls/useCapturePermissions';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';
import { CallControls } from './CallControls';
import { CallLayout } from './CallLayout';
import { CallNotice } from './CallNotice';
import { VideoFrame, VideoPlaceholder } from './VideoFrame';

interface CameraCheckProps {
  appointment: Appointment;
  onJoin: (settings: JoinSettings) => void;
}

const openSettings = (): void => void Linking.openSettings();

export function CameraCheck({ appointment, onJoin }: CameraCheckProps): ReactNode {
  const { t } = useTranslation();
  const { camera } = useDeviceServices();
  const { displayName } = useUser();
  const peer = usePeer(appointment);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const permissions = useCapturePermissions();
  const [media, setMedia] = useState<MediaSettings>({ isMuted: false, isCameraOff: false });
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const hasVideo = permissions?.isCameraGranted === true && !hasPreviewFailed;
  const settings = { hasVideo, isMuted: media.isMuted, isCameraOff: media.isCameraOff || !hasVideo };

  if (permissions?.isMicrophoneGranted === false) {
    const deniedDevices = permissions.isCameraGranted ? 'microphone' : 'both';
    return (
      <CallNotice
        icon="mic-off-outline"
        tone="warning"
        title={t(`calls.denied.${deniedDevices}.title`)}
        message={t(`calls.denied.${deniedDevices}.message`)}
      >
        <Button label={t('common.openSettings')} icon="settings-outline" onPress={openSettings} />
        <MessageButton recipientId={peer.id} />
      </CallNotice>
    );
  }

  const footer = (
    <>
      <CallControls settings={settings} onChange={(changes) => setMedia({ ...media, ...changes })} />
      <Button
        label={t(permissions && settings.isCameraOff ? 'calls.joinWithoutVideo' : 'calls.joinNow')}
        isDisabled={!isOnline || !permissions}
        onPress={() => onJoin(settings)}
      />
    </>
  );
  return (
    <CallLayout title={peer.name} subtitle={t('calls.checkCamera')} onClose={closeScreen} footer={footer}>
      {!isOnline && <Banner icon="cloud-offline-outline" tone="warning" message={t('common.offline')} />}
      {permissions?.isCameraGranted === false && (
        <Banner
          icon="videocam-off-outline"
          tone="warning"
          message={t('calls.denied.camera')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {hasPreviewFailed && (
        <Banner
          icon="videocam-off-outline"
          tone="warning"
          message={t('calls.cameraFailed')}
          action={{ label: t('common.retry'), onPress: () => setHasPreviewFailed(false) }}
        />
      )}
      <VideoFrame>
        {settings.isCameraOff ? (
          <VideoPlaceholder
            name={displayName}
            title={t(permissions ? 'calls.ownCameraOff' : 'calls.startingCamera')}
          />
        ) : (
          // A screen stays mounted under another one, where the preview would keep the camera on.
          isFocused && <camera.Preview onError={() => setHasPreviewFailed(true)} />
        )}
      </VideoFrame>
    </CallLayout>
  );
}
