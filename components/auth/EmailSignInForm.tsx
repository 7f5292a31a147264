import { router } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ScreenBody } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH } from '@/domain/profile';
import { useRequestCode } from '@/lib/auth/useSignIn';

/** `children` scroll above the e-mail field. */
export function EmailSignInForm({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [emailText, setEmailText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const requestCode = useRequestCode();
  const email = emailText.trim().toLowerCase();
  const isValid = EMAIL_PATTERN.test(email);

  function submitEmail(): void {
    setIsSubmitted(true);
    if (!isValid || requestCode.isPending) return;
    requestCode.mutate(email, { onSuccess: () => router.push({ pathname: '/code', params: { email } }) });
  }

  const footer = (
    <>
      <ErrorBanner error={requestCode.error} onRetry={submitEmail} />
      <Button label={t('auth.sendCode')} isLoading={requestCode.isPending} onPress={submitEmail} />
    </>
  );
  return (
    <ScreenBody bottomInset={insets.bottom} footer={footer}>
      {children}
      <TextField
        label={t('auth.email')}
        icon="mail-outline"
        placeholder={t('auth.emailPlaceholder')}
        value={emailText}
        onChangeText={setEmailText}
        onSubmitEditing={submitEmail}
        error={isSubmitted && !isValid ? t('auth.invalidEmail') : undefined}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
    </ScreenBody>
  );
}
