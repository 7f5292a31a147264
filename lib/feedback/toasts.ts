import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { SECOND_MS } from '@/domain/calendar';
import { getErrorMessage } from '@/lib/api/errors';
import { i18n } from '@/lib/i18n/i18n';

export interface ToastAction {
  /** A question under the message, which the action answers. */
  prompt?: string;
  label: string;
  onPress: () => void;
}

const SHORT_DURATION_MS = 2.5 * SECOND_MS;
const LONG_DURATION_MS = 7 * SECOND_MS;

export function showToast(type: 'success' | 'error', message: string, action?: ToastAction): void {
  void notificationAsync(
    type === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
  AccessibilityInfo.announceForAccessibility(action?.prompt ? `${message}. ${action.prompt}` : message);
  const visibilityTime = action || type === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
}

export function showSuccessToast(message: string, action?: ToastAction): void {
  showToast('success', message, action);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error, i18n.t));
}
