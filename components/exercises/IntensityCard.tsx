import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PressableArea } from '@/components/ui/PressableArea';
import { ThemedText } from '@/components/ui/ThemedText';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

interface IntensityCardProps {
  title: string;
  value: number | null;
  onChange: (intensity: number) => void;
}

const INTENSITIES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

export function IntensityCard({ title, value, onChange }: IntensityCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function selectIntensity(intensity: number): void {
    void selectionAsync();
    onChange(intensity);
  }

  return (
    <Card title={title}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {INTENSITIES.map((intensity) => (
          <PressableArea
            key={intensity}
            role="radio"
            aria-checked={intensity === value}
            onPress={() => selectIntensity(intensity)}
            style={styles.option}
          >
            <View
              style={[
                layoutStyles.centered,
                styles.pill,
                { backgroundColor: intensity === value ? colors.primary : colors.surfaceMuted },
              ]}
            >
              <ThemedText weight="semibold" color={intensity === value ? 'onPrimary' : 'text'} maxScale={1.5}>
                {intensity}
              </ThemedText>
            </View>
          </PressableArea>
        ))}
      </View>
      <ThemedText variant="caption">{t('exercises.intensity.scale')}</ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // Five per row. An exact 20% can wrap early through rounding.
  option: { flexBasis: '18%', flexGrow: 1, padding: SPACING.xs },
  pill: { height: CONTROL_HEIGHT.minimum, borderRadius: RADIUS.input },
});
