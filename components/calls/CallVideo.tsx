import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { useSocketStatus } from '@/lib/api/useSocket';
import { getCallPhase, type CallSnapshot } from '@/lib/calls/callSnapshot';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { VideoFrame, VideoPlaceholder } from './VideoFrame';

const SELF_VIEW_SIZE = { width: 96, height: 132 };

function SelfView({
  snapshot: { localStreamId, isCameraOff, facingMode },
}: {
  snapshot: CallSnapshot;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { webRtc } = useDeviceServices();
  return (
    <View
      accessible
      role="img"
      aria-label={t(isCameraOff ? 'calls.ownCameraOff' : 'calls.selfView')}
      style={[layoutStyles.centered, styles.selfView, { backgroundColor: colors.divider }]}
    >
      {localStreamId === null || isCameraOff ? (
        <Icon name="person" color="textSecondary" size={44} />
      ) : (
        <webRtc.VideoView streamId={localStreamId} isSelfView isMirrored={facingMode === 'user'} />
      )}
    </View>
  );
}

export function CallVideo({ snapshot, peerName }: { snapshot: CallSnapshot; peerName: string }): ReactNode {
  const { t } = useTranslation();
  const { webRtc } = useDeviceServices();
  const isSocketConnected = useSocketStatus() === 'connected';
  const phase = useIsOnline() ? getCallPhase(snapshot, isSocketConnected) : 'offline';
  const peer = snapshot.serverState?.peer;
  const placeholderProps = { name: peerName, bottomInset: SELF_VIEW_SIZE.height };

  return (
    <VideoFrame>
      {snapshot.remoteStreamId !== null && <webRtc.VideoView streamId={snapshot.remoteStreamId} />}
      {phase !== 'connected' && (
        <VideoPlaceholder
          {...placeholderProps}
          title={t(`calls.phases.${phase}.title`, { name: peerName })}
          message={t(`calls.phases.${phase}.message`)}
        />
      )}
      {phase === 'connected' && peer?.isCameraOff && (
        <VideoPlaceholder {...placeholderProps} title={t('calls.peerCameraOff')} />
      )}
      {phase === 'connected' && peer?.isMuted && (
        <View style={styles.mutedBadge}>
          <Badge icon="mic-off" label={t('calls.peerMuted', { name: peerName })} />
        </View>
      )}
      <SelfView snapshot={snapshot} />
    </VideoFrame>
  );
}

const styles = StyleSheet.create({
  selfView: {
    ...SELF_VIEW_SIZE,
    position: 'absolute',
    right: SPACING.gap,
    bottom: SPACING.gap,
    borderRadius: RADIUS.input,
    overflow: 'hidden',
  },
  mutedBadge: {
    position: 'absolute',
    top: SPACING.gap,
    left: SPACING.gap,
    right: SPACING.gap,
    alignItems: 'flex-start',
  },
});
