import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ResponseType } from '@/domain/screening/categories';
import { findCrisisLine } from '@/domain/screening/crisisLines';
import { useFormatOptions } from '@/lib/format/useFormatter';
import type { Tone } from '@/lib/theme/tokens';
import { PhoneButton } from './PhoneButton';

export type HelpType = Exclude<ResponseType, 'reply'>;

export const HELP_STYLES: Record<HelpType, { icon: IconName; tone: Tone }> = {
  crisis: { icon: 'heart', tone: 'primary' },
  urgent_medical: { icon: 'medkit', tone: 'danger' },
};

/** Call and text buttons for the phone's region. They need neither a session nor a data connection. */
export function HelpActions({ type }: { type: HelpType }): ReactNode {
  const { t } = useTranslation();
  const crisisLine = findCrisisLine(useFormatOptions().regionCode);
  if (!crisisLine) {
    return <Banner tone="warning" icon="call" message={t('crisisHelp.localEmergencyNumber')} />;
  }

  const { name, phoneNumber, textNumber, emergencyNumber } = crisisLine;
  return (
    <>
      {type === 'crisis' && (
        <>
          <ThemedText variant="caption" weight="semibold" align="center">
            {name}
          </ThemedText>
          <PhoneButton
            label={t('crisisHelp.call', { phoneNumber })}
            icon="call"
            scheme="tel"
            phoneNumber={phoneNumber}
          />
          {textNumber !== null && (
            <PhoneButton
              label={t('crisisHelp.text', { phoneNumber: textNumber })}
              icon="chatbubble"
              variant="tonal"
              scheme="sms"
              phoneNumber={textNumber}
            />
          )}
        </>
      )}
      <PhoneButton
        label={t('crisisHelp.callEmergency', { phoneNumber: emergencyNumber })}
        icon="medkit"
        variant="danger"
        scheme="tel"
        phoneNumber={emergencyNumber}
      />
    </>
  );
}
