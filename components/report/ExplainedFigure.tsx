import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { PressableArea } from '@/components/ui/PressableArea';
import { SheetHeader } from '@/components/ui/sheets';
import { showSheet } from '@/lib/feedback/sheetQueue';
import { CONTROL_HEIGHT } from '@/lib/theme/tokens';

interface ExplainedFigureProps extends PropsWithChildren {
  title: string;
  explanation: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows `explanation` in a sheet when the figure in `children` is pressed. */
export function ExplainedFigure({ title, explanation, style, children }: ExplainedFigureProps): ReactNode {
  const { t } = useTranslation();

  function showExplanation(): void {
    void showSheet((close) => (
      <>
        <SheetHeader title={title} message={explanation} />
        <Button label={t('common.gotIt')} variant="tonal" onPress={close} />
      </>
    ));
  }

  return (
    <PressableArea
      accessibilityHint={t('report.explanationHint')}
      onPress={showExplanation}
      style={[styles.figure, style]}
    >
      {children}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: CONTROL_HEIGHT.minimum, maxWidth: '100%' },
});
