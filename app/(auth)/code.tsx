import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeInput } from '@/components/auth/CodeInput';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Screen } from '@/components/ui/Screen';
import { ThemedText } from '@/components/ui/ThemedText';
import { SIGN_IN_CODE_LENGTH } from '@/domain/profile';
import { hasErrorCode } from '@/lib/api/errors';
import { useVerifyCode } from '@/lib/auth/useSignIn';

export default function CodeRoute(): ReactNode {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const verifyCode = useVerifyCode(email);

  function submitCode(text: string): void {
    setCode(text);
    if (text.length !== SIGN_IN_CODE_LENGTH) return;
    verifyCode.mutate(text, {
      onError(error) {
        if (!hasErrorCode(error, 'invalid_code')) return;
        setCode('');
        setRejectionCount((count) => count + 1);
      },
    });
  }

  return (
    <Screen
      title={t('auth.signIn')}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={code.length !== SIGN_IN_CODE_LENGTH}
          isLoading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <ThemedText role="heading" variant="heading">
        {t('auth.codeTitle')}
      </ThemedText>
      <ThemedText color="textSecondary">{t('auth.codeMessage', { email })}</ThemedText>
      <CodeInput key={rejectionCount} onChange={submitCode} />
      <ErrorBanner error={verifyCode.error} onRetry={() => submitCode(code)} />
      <ResendCodeButton email={email} />
    </Screen>
  );
}
