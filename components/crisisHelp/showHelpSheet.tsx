import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { ThemedText } from '@/components/ui/ThemedText';
import { showSheet } from '@/lib/feedback/sheetQueue';
import { useTheme } from '@/lib/theme/useTheme';
import { HELP_STYLES, HelpActions, type HelpType } from './HelpActions';

function HelpSheet({ type, onClose }: { type: HelpType; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  return (
    <>
      {!isCompact && <Illustration {...HELP_STYLES[type]} />}
      <ThemedText role="heading" variant="title" align="center">
        {t(`crisisHelp.${type}.title`)}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {t(`crisisHelp.${type}.message`)}
      </ThemedText>
      <HelpActions type={type} />
      <Button label={t('common.close')} variant="plain" size="small" onPress={onClose} />
    </>
  );
}

export function showHelpSheet(type: HelpType = 'crisis'): void {
  void showSheet((close) => <HelpSheet type={type} onClose={close} />);
}
