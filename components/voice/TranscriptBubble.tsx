import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '@/components/ui/ThemedText';
import { RADIUS, SPACING } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import type { Sentence } from '@/lib/voice/conversation';
import { splitTranscript } from '@/lib/voice/transcriptSegments';

export function TranscriptBubble({ sentence }: { sentence: Sentence }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bubble, { backgroundColor: colors.primaryContainer }]}>
      <ThemedText selectable color="onPrimaryContainer">
        “
        {splitTranscript(sentence).map(({ text, isRecognized }, index) => (
          <ThemedText key={index} color="onPrimaryContainer" weight={isRecognized ? 'bold' : 'regular'}>
            {text}
          </ThemedText>
        ))}
        ”
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '90%',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: 6,
  },
});
