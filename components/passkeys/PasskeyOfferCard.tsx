import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconCard } from '@/components/ui/IconCard';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useRegisterPasskey } from '@/lib/passkeys/usePasskeys';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useSettings, useUpdateSettings } from '@/lib/settings/useSettings';

export function PasskeyOfferCard(): ReactNode {
  const { t } = useTranslation();
  const { passkeys } = useDeviceServices();
  const { passkeyOfferStatus } = useSettings();
  const updateSettings = useUpdateSettings();
  const registerMutation = useRegisterPasskey();
  if (passkeyOfferStatus !== 'open' || !passkeys.isSupported()) return null;

  return (
    <IconCard icon="finger-print" title={t('passkeys.offerTitle')} message={t('passkeys.explanation')}>
      <View style={layoutStyles.wrappingRow}>
        <Button
          label={t('common.notNow')}
          variant="plain"
          size="small"
          isInRow
          onPress={() => updateSettings({ passkeyOfferStatus: 'closed' })}
        />
        <Button
          label={t('passkeys.setUp')}
          accessibilityLabel={t('passkeys.setUpLabel')}
          variant="tonal"
          size="small"
          isInRow
          isLoading={registerMutation.isPending}
          onPress={registerMutation.mutate}
        />
      </View>
    </IconCard>
  );
}
