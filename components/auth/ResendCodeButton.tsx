import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { ThemedText } from '@/components/ui/ThemedText';
import { SECOND_MS } from '@/domain/calendar';
import { useRequestCode } from '@/lib/auth/useSignIn';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { useNow } from '@/lib/format/useNow';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow(SECOND_MS);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const requestCode = useRequestCode();
  const seconds = RESEND_DELAY_SECONDS - Math.max(0, Math.floor((nowMs - sentAtMs) / SECOND_MS));

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        setSentAtMs(Date.now());
        showSuccessToast(t('auth.codeResent'));
      },
    });
  }

  if (seconds > 0) {
    return (
      <ThemedText variant="caption" align="center">
        {t('auth.resendCountdown', { seconds })}
      </ThemedText>
    );
  }
  return (
    <>
      <ErrorBanner error={requestCode.error} onRetry={resendCode} />
      <Button
        label={t('auth.resendCode')}
        variant="plain"
        size="small"
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </>
  );
}
