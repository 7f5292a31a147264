import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ThemedText } from '@/components/ui/ThemedText';
import { TONES } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';
import { HELP_STYLES, HelpActions, type HelpType } from './HelpActions';

/** The crisis or urgent-care card that follows flagged text. */
export function HelpCard({ type }: { type: HelpType }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { icon, tone } = HELP_STYLES[type];
  return (
    <Card>
      <View style={layoutStyles.row}>
        {!isCompact && <IconTile icon={icon} color={TONES[tone].foreground} />}
        <ThemedText role="heading" variant="subtitle" style={layoutStyles.fill}>
          {t(`crisisHelp.${type}.title`)}
        </ThemedText>
      </View>
      <ThemedText>{t(`crisisHelp.${type}.message`)}</ThemedText>
      <HelpActions type={type} />
    </Card>
  );
}
