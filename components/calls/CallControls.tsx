import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JoinSettings, MediaSettings } from '@/lib/calls/callSnapshot';
import { SPACING } from '@/lib/theme/tokens';
import { CallButton } from './CallButton';

interface CallControlsProps extends PropsWithChildren {
  settings: JoinSettings;
  onChange: (changes: Partial<MediaSettings>) => void;
}

/** The microphone and camera switches. `children` are further `CallButton`s. */
export function CallControls({
  settings: { isMuted, isCameraOff, hasVideo },
  onChange,
  children,
}: CallControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <CallButton
        icon={isMuted ? 'mic-off' : 'mic'}
        label={t(isMuted ? 'calls.unmute' : 'calls.mute')}
        variant={isMuted ? 'active' : 'normal'}
        onPress={() => onChange({ isMuted: !isMuted })}
      />
      <CallButton
        icon={isCameraOff ? 'videocam-off' : 'videocam'}
        label={t('calls.camera')}
        accessibilityLabel={t(isCameraOff ? 'calls.turnCameraOn' : 'calls.turnCameraOff')}
        variant={isCameraOff ? 'active' : 'normal'}
        isDisabled={!hasVideo}
        onPress={() => onChange({ isCameraOff: !isCameraOff })}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -SPACING.sm },
});
