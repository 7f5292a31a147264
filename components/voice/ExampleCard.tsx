import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { usePatientProfile } from '@/lib/session/useSession';
import { useTheme } from '@/lib/theme/useTheme';

/** For an answer it shows no number, which could be read as a suggested dose. */
export function ExampleCard({ isAnswer }: { isAnswer: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { unit } = usePatientProfile();
  return (
    <Card style={layoutStyles.row}>
      {!isCompact && <IconTile icon="chatbubble-ellipses" />}
      <View style={layoutStyles.fill}>
        <ThemedText variant="caption">{t(isAnswer ? 'voice.tip' : 'voice.example')}</ThemedText>
        <ThemedText>{t(isAnswer ? 'voice.answerTip' : `voice.examples.${unit}`)}</ThemedText>
      </View>
    </Card>
  );
}
