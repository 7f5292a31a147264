import type { SettingsStore } from '@/lib/settings/settingsStore';

declare global {
  interface Window {
    /** Lets the screenshot capture switch language, theme and text size without leaving the screen. */
    updatePreviewSettings: SettingsStore['update'];
  }
}

/** The localStorage key that points the preview at a server other than the development one. */
export const API_URL_STORAGE_KEY = 'preview/apiUrl';

/** The localStorage key of a JSON array of simulated restrictions, such as `["permission"]`. */
export const NOTIFICATION_RESTRICTIONS_STORAGE_KEY = 'preview/notificationRestrictions';

export const SECURE_STORAGE_PREFIX = 'secure/';
export const KEY_VALUE_STORAGE_PREFIX = 'storage/';
