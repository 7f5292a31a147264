import { Platform } from 'react-native';
import type { SqlJsStatic } from 'sql.js';
import type { DeviceServices } from '@/lib/device/deviceServices';
import { createFakeAppLock, createFakePasskeys } from './authenticators';
import { FakeInlinePicker, openFakeDialog } from './datePicker';
import { createFakeDocumentPicker, createFakeExportedFiles } from './files';
import { createMemorySqlite } from './memorySqlite';
import { createMemoryStorage } from './memoryStorage';
import { fakeNetworkMonitor } from './networkMonitor';
import { createFakeNotifications } from './notifications';
import { createFakeAudioRecorder, createFakeSpeechRecognizer } from './speech';
import { createFakeCallAudio, createFakeCamera, createFakeWebRtc } from './webRtc';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

export function createFakeDevice(sqlJs: SqlJsStatic) {
  return {
    apiUrl: 'https://api.evenday.test',
    appVersion: '1.2.3',
    deviceName: 'Test phone',
    appLock: createFakeAppLock(),
    audioRecorder: createFakeAudioRecorder(),
    callAudio: createFakeCallAudio(),
    camera: createFakeCamera(),
    datePicker:
      Platform.OS === 'android' ? { openDialog: openFakeDialog } : { InlinePicker: FakeInlinePicker },
    exportedFiles: createFakeExportedFiles(),
    keyValueStorage: createMemoryStorage(),
    networkMonitor: fakeNetworkMonitor,
    notifications: createFakeNotifications(),
    passkeys: createFakePasskeys(),
    pickDocument: createFakeDocumentPicker(),
    secureStorage: createMemoryStorage(),
    setNativeAppearance: jest.fn(),
    speechRecognizer: createFakeSpeechRecognizer(),
    sqlite: createMemorySqlite(sqlJs),
    webRtc: createFakeWebRtc(),
  } satisfies DeviceServices;
}
