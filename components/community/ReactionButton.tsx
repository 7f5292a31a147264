import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import type { Post } from '@/lib/api/generated';
import { useReaction, type Reaction } from '@/lib/community/useReaction';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

export function ReactionButton({ post, savedReaction }: { post: Post; savedReaction: Reaction }): ReactNode {
  const { t } = useTranslation();
  const { colors, isCompact } = useTheme();
  const { reaction, toggleReaction } = useReaction(post.id, savedReaction);
  const { kind, count, isSelected } = reaction;
  const color = isSelected ? 'onPrimary' : 'textSecondary';

  function handlePress(): void {
    void selectionAsync();
    toggleReaction();
  }

  return (
    <PressableArea
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${t(`community.reactions.${kind}`)}, ${count}`}
      disabled={post.hidden}
      onPress={handlePress}
      style={styles.touchArea}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted }]}>
        <Icon name={`reaction-${kind}`} color={color} size={isCompact ? 24 : 20} />
        <ThemedText variant="caption" weight="semibold" color={color}>
          {count}
        </ThemedText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  touchArea: { minHeight: CONTROL_HEIGHT.minimum, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
