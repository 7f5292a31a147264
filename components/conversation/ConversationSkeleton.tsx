import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/lib/theme/tokens';

export function ConversationSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.bubbles}>
      <SkeletonBlock width="70%" height={68} />
      <View style={styles.ownBubble}>
        <SkeletonBlock width="55%" height={44} />
      </View>
      <SkeletonBlock width="80%" height={92} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { gap: SPACING.gap, paddingTop: SPACING.gap },
  ownBubble: { alignItems: 'flex-end' },
});
