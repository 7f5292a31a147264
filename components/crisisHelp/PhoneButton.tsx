import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FormField';

interface PhoneButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant'> {
  scheme: 'tel' | 'sms';
  phoneNumber: string;
}

/** Opens the dialer or the SMS app. A failure is shown inline, because a sheet would cover a toast. */
export function PhoneButton({ scheme, phoneNumber, ...buttonProps }: PhoneButtonProps): ReactNode {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const url = `${scheme}:${phoneNumber.replace(/[^\d+]/g, '')}`;
  return (
    <>
      <Button {...buttonProps} onPress={() => void Linking.openURL(url).catch(() => setHasFailed(true))} />
      {hasFailed && <FieldError message={t('crisisHelp.phoneUnavailable', { phoneNumber })} />}
    </>
  );
}
