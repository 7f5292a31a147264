import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { resolveApiUrl } from './apiUrl';
import { appLock } from './appLock';
import { audioRecorder } from './audioRecorder';
import { callAudio } from './callAudio';
import { camera } from './camera';
import { datePicker } from './datePicker';
import type { DeviceServices } from './deviceServices';
import { pickDocument } from './documentPicker';
import { exportedFiles } from './exportedFiles';
import { keyValueStorage } from './keyValueStorage';
import { setNativeAppearance } from './nativeAppearance';
import { networkMonitor } from './networkMonitor';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { secureStorage } from './secureStorage';
import { speechRecognizer } from './speechRecognizer';
import { sqlite } from './sqlite';
import { webRtc } from './webRtc';

export function createDeviceServices(): DeviceServices {
  return {
    apiUrl: resolveApiUrl({
      configuredUrl: process.env.EXPO_PUBLIC_API_URL,
      metroHost: Constants.expoConfig?.hostUri,
      isDevelopmentBuild: __DEV__,
    }),
    appVersion: Constants.expoConfig?.version,
    deviceName: modelName,
    appLock,
    audioRecorder,
    callAudio,
    camera,
    datePicker,
    exportedFiles,
    keyValueStorage,
    networkMonitor,
    notifications,
    passkeys,
    pickDocument,
    secureStorage,
    setNativeAppearance,
    speechRecognizer,
    sqlite,
    webRtc,
  };
}
