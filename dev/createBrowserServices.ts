import { DEVELOPMENT_API_PORT } from '@/lib/device/apiUrl';
import type { DeviceServices } from '@/lib/device/deviceServices';
import { version } from '@/package.json';
import { browserAppLock } from './fakes/browserAppLock';
import { browserCallAudio } from './fakes/browserCallAudio';
import { browserCamera } from './fakes/browserCamera';
import { BrowserDatePicker } from './fakes/BrowserDatePicker';
import { browserExportedFiles, pickBrowserDocument } from './fakes/browserFiles';
import { browserNetworkMonitor } from './fakes/browserNetworkMonitor';
import { browserNotifications } from './fakes/browserNotifications';
import { browserPasskeys } from './fakes/browserPasskeys';
import { browserAudioRecorder, browserSpeechRecognizer } from './fakes/browserSpeech';
import { browserSqlite } from './fakes/browserSqlite';
import { createBrowserStorage } from './fakes/browserStorage';
import { browserWebRtc } from './fakes/browserWebRtc';
import { API_URL_STORAGE_KEY, KEY_VALUE_STORAGE_PREFIX, SECURE_STORAGE_PREFIX } from './previewControls';

export function createBrowserServices(): DeviceServices {
  return {
    apiUrl:
      localStorage.getItem(API_URL_STORAGE_KEY) ?? `http://${location.hostname}:${DEVELOPMENT_API_PORT}`,
    appVersion: version,
    deviceName: 'Browser preview',
    appLock: browserAppLock,
    audioRecorder: browserAudioRecorder,
    callAudio: browserCallAudio,
    camera: browserCamera,
    datePicker: { InlinePicker: BrowserDatePicker },
    exportedFiles: browserExportedFiles,
    keyValueStorage: createBrowserStorage(KEY_VALUE_STORAGE_PREFIX),
    networkMonitor: browserNetworkMonitor,
    notifications: browserNotifications,
    passkeys: browserPasskeys,
    pickDocument: pickBrowserDocument,
    secureStorage: createBrowserStorage(SECURE_STORAGE_PREFIX),
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    },
    speechRecognizer: browserSpeechRecognizer,
    sqlite: browserSqlite,
    webRtc: browserWebRtc,
  };
}
