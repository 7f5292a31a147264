import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/sheets';
import { closeScreen } from './closeScreen';

/** Asks before any way of leaving discards changes, and closes the screen once `isFinished` is true. */
export function useFormExit({ hasChanges, isFinished }: { hasChanges: boolean; isFinished: boolean }): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  usePreventRemove(hasChanges && !isFinished, ({ data }) => {
    void requestConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  // closeScreen removes the top screen, so a form that finishes under another screen waits for the focus.
  useEffect(() => {
    if (isFinished && isFocused) closeScreen();
  }, [isFinished, isFocused]);
}
