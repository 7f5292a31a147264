import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import { MOOD_SCORES, type MoodScore } from '@/domain/moods';
import { CONTROL_HEIGHT, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { MoodFace } from './MoodFace';

interface MoodScaleProps {
  value: MoodScore | null;
  /** `button` where a press opens another screen instead of changing `value`. */
  optionRole: 'radio' | 'button';
  onSelect: (score: MoodScore) => void;
}

/** A compact layout labels only the two ends of the scale. */
export function MoodScale({ value, optionRole, onSelect }: MoodScaleProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const isRadioGroup = optionRole === 'radio';

  function selectScore(score: MoodScore): void {
    void selectionAsync();
    onSelect(score);
  }

  return (
    <View>
      <View
        role={isRadioGroup ? 'radiogroup' : 'group'}
        aria-label={t('moods.question')}
        style={styles.options}
      >
        {MOOD_SCORES.map((score) => (
          <PressableArea
            key={score}
            role={optionRole}
            aria-label={t(`moods.scores.${score}`)}
            aria-checked={isRadioGroup ? score === value : undefined}
            onPress={() => selectScore(score)}
            style={styles.option}
          >
            <View style={styles.face}>
              <MoodFace score={score} size="100%" isSelected={score === value} />
            </View>
            {!isCompact && (
              <ThemedText
                variant="caption"
                color={score === value ? 'text' : 'textSecondary'}
                maxScale={1.25}
              >
                {t(`moods.scores.${score}`)}
              </ThemedText>
            )}
          </PressableArea>
        ))}
      </View>
      {isCompact && (
        <View aria-hidden style={layoutStyles.spacedRow}>
          <ThemedText variant="caption">{t('moods.scores.1')}</ThemedText>
          <ThemedText variant="caption">{t('moods.scores.5')}</ThemedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', marginHorizontal: -SPACING.xs },
  option: { flex: 1, alignItems: 'center', gap: SPACING.xs, minHeight: CONTROL_HEIGHT.minimum },
  face: { width: '84%', maxWidth: CONTROL_HEIGHT.primary, aspectRatio: 1 },
});
