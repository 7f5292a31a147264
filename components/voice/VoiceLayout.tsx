import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import { CONTROL_HEIGHT } from '@/lib/theme/tokens';

/** Moves between the steps of the voice log. */
export interface StepActions {
  onSpeak: () => void;
  onType: () => void;
  /** Undefined while there is no draft to return to. */
  onReview?: () => void;
}

interface VoiceLayoutProps extends PropsWithChildren {
  actions: StepActions;
  /** The input method that the button beside `primaryButton` opens. */
  inputMethod: 'speech' | 'text';
  primaryButton: ReactNode;
  /** Shown above the buttons. */
  notice?: ReactNode;
}

export function VoiceLayout({
  actions,
  inputMethod,
  primaryButton,
  notice,
  children,
}: VoiceLayoutProps): ReactNode {
  const { t } = useTranslation();
  const inputButtonProps =
    inputMethod === 'speech'
      ? ({ icon: 'mic', label: t('voice.useMicrophone'), onPress: actions.onSpeak } as const)
      : ({ icon: 'keyboard', label: t('voice.useKeyboard'), onPress: actions.onType } as const);

  const footer = (
    <>
      {notice}
      <View style={layoutStyles.row}>
        <IconButton {...inputButtonProps} variant="tonal" size={CONTROL_HEIGHT.primary} />
        <View style={layoutStyles.fill}>{primaryButton}</View>
      </View>
    </>
  );
  return (
    <Screen title={t('voice.title')} footer={footer}>
      {children}
      {actions.onReview && (
        <Button
          variant="plain"
          icon="arrow-back"
          label={t('voice.backToEntries')}
          onPress={actions.onReview}
        />
      )}
    </Screen>
  );
}
