import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ThemedText } from '@/components/ui/ThemedText';
import type { ResponseType } from '@/domain/screening/categories';
import { findCrisisLine } from '@/domain/screening/crisisLines';
import { openPhoneApp } from '@/lib/crisisHelp/openPhoneApp';
import { useFormatOptions } from '@/lib/format/useFormatter';
import type { Tone } from '@/lib/theme/tokens';

export type HelpType = Exclude<ResponseType, 'reply'>;

export const HELP_STYLES: Record<HelpType, { icon: IconName; tone: Tone }> = {
  crisis: { icon: 'heart', tone: 'primary' },
  urgent_medical: { icon: 'medkit', tone: 'danger' },
};

/** Call and text buttons for the phone's region. They need neither a session nor a data connection. */
export function HelpActions({ type }: { type: HelpType }): ReactNode {
  const { t } = useTranslation();
  const crisisLine = findCrisisLine(useFormatOptions().regionCode);
  if (!crisisLine)
    return <Banner tone="warning" icon="call" message={t('crisisHelp.localEmergencyNumber')} />;

  const { name, phoneNumber, textNumber, emergencyNumber } = crisisLine;
  return (
    <>
      {type === 'crisis' && (
        <>
          <ThemedText variant="caption" weight="semibold" align="center">
            {name}
          </ThemedText>
          <Button
            label={t('crisisHelp.call', { phoneNumber })}
            icon="call"
            onPress={() => void openPhoneApp('tel', phoneNumber)}
          />
          {textNumber !== null && (
            <Button
              label={t('crisisHelp.text', { phoneNumber: textNumber })}
              icon="chatbubble"
              variant="tonal"
              onPress={() => void openPhoneApp('sms', textNumber)}
            />
          )}
        </>
      )}
      <Button
        label={t('crisisHelp.callEmergency', { phoneNumber: emergencyNumber })}
        icon="medkit"
        variant="danger"
        onPress={() => void openPhoneApp('tel', emergencyNumber)}
      />
    </>
  );
}
