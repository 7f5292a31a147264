import { router } from 'expo-router';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ScreenBody } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH } from '@/domain/profile';
import { useRequestCode } from '@/lib/auth/useSignIn';
import { usePasskeySignIn } from '@/lib/passkeys/usePasskeys';
import { useDeviceServices } from '@/lib/runtime/appRuntime';

/** `children` scroll above the e-mail field. */
export function EmailSignInForm({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { passkeys } = useDeviceServices();
  const emailInputRef = useRef<TextInput>(null);
  const [emailText, setEmailText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const requestCode = useRequestCode();
  const passkeySignIn = usePasskeySignIn();
  const email = emailText.trim().toLowerCase();
  const isValid = EMAIL_PATTERN.test(email);

  function submitEmail(): void {
    setIsSubmitted(true);
    if (!isValid) {
      emailInputRef.current?.focus();
      return;
    }
    passkeySignIn.reset();
    requestCode.mutate(email, { onSuccess: () => router.push({ pathname: '/code', params: { email } }) });
  }

  function startPasskeySignIn(): void {
    requestCode.reset();
    passkeySignIn.mutate(undefined, {
      onSuccess({ requiresCode }) {
        if (requiresCode) emailInputRef.current?.focus();
      },
    });
  }

  const footer = (
    <>
      <ErrorBanner error={requestCode.error} onRetry={submitEmail} />
      <ErrorBanner error={passkeySignIn.error} onRetry={startPasskeySignIn} />
      <Button label={t('auth.sendCode')} isLoading={requestCode.isPending} onPress={submitEmail} />
      {passkeys.isSupported() && (
        <Button
          label={t('passkeys.signIn')}
          icon="finger-print"
          variant="plain"
          size="small"
          isLoading={passkeySignIn.isPending}
          onPress={startPasskeySignIn}
        />
      )}
    </>
  );
  return (
    <ScreenBody bottomInset={insets.bottom} footer={footer}>
      {children}
      {passkeySignIn.data?.requiresCode && (
        <Banner tone="primary" icon="information-circle" message={t('passkeys.codeFallback')} />
      )}
      <TextField
        ref={emailInputRef}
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
