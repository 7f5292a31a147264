import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/components/ui/sheets';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { showErrorToast, showSuccessToast } from '@/lib/feedback/toasts';
import { formatTimeZoneName } from '@/lib/format/timeZoneName';
import { useFormatOptions } from '@/lib/format/useFormatter';
import { useUpdateProfile } from '@/lib/profile/useProfile';
import { useDeviceServices } from '@/lib/runtime/appRuntime';
import { useUser } from '@/lib/session/useSession';
import { createStoredValue, getUserStorageKey } from '@/lib/storage/storedValue';

/** Returns a function that offers to adopt the phone's time zone, or undefined when the profile already has it. */
export function useTimeZonePrompt(): (() => Promise<void>) | undefined {
  const { t } = useTranslation();
  const { timezone: profileZone } = useUser();
  const { timeZone: phoneZone } = useFormatOptions();
  const updateProfile = useUpdateProfile(() => showSuccessToast(t('common.saved')));
  if (phoneZone === profileZone) return undefined;

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('profile.timeZoneTitle'),
      message: t('profile.timeZoneMessage', {
        phoneZone: formatTimeZoneName(phoneZone),
        profileZone: formatTimeZoneName(profileZone),
      }),
      confirmLabel: t('profile.timeZoneConfirm'),
      cancelLabel: t('common.notNow'),
    });
    if (isConfirmed) updateProfile.mutate({ timezone: phoneZone }, { onError: showErrorToast });
  };
}

/** Makes the offer once for each zone that the phone moves to. */
export function useTimeZoneOffer(): void {
  const { keyValueStorage } = useDeviceServices();
  const { id: userId } = useUser();
  const { timeZone: phoneZone } = useFormatOptions();
  const isOnline = useIsOnline();
  const showPrompt = useTimeZonePrompt();

  const offerOnce = useEffectEvent(async () => {
    const lastPhoneZone = createStoredValue<string>(
      keyValueStorage,
      getUserStorageKey(userId, 'lastPhoneTimeZone'),
    );
    if ((await lastPhoneZone.read()) === phoneZone) return;
    await lastPhoneZone.write(phoneZone);
    await showPrompt?.();
  });

  useEffect(() => {
    if (isOnline) offerOnce().catch(showErrorToast);
  }, [isOnline, phoneZone]);
}
