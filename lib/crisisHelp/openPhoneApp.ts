import { Linking } from 'react-native';
import { showToast } from '@/lib/feedback/toasts';
import { i18n } from '@/lib/i18n/i18n';

/** Opens the dialer or the SMS app. On a device without one, a toast shows `phoneNumber`. */
export async function openPhoneApp(scheme: 'tel' | 'sms', phoneNumber: string): Promise<void> {
  try {
    await Linking.openURL(`${scheme}:${phoneNumber.replace(/[^\d+]/g, '')}`);
  } catch {
    showToast('error', i18n.t('crisisHelp.phoneUnavailable', { phoneNumber }));
  }
}
