import type { NotificationService } from '@/lib/notifications/notificationService';
import type { AppLockService } from './appLock';
import type { AudioRecorderService } from './audioRecorder';
import type { CallAudioService } from './callAudio';
import type { CameraService } from './camera';
import type { DatePickerService } from './datePicker';
import type { PickDocument } from './documentPicker';
import type { ExportedFiles } from './exportedFiles';
import type { KeyValueStorage } from './keyValueStorage';
import type { AppearanceSetting } from './nativeAppearance';
import type { NetworkMonitor } from './networkMonitor';
import type { PasskeyService } from './passkeys';
import type { SecureStorage } from './secureStorage';
import type { SpeechRecognizerService } from './speechRecognizer';
import type { SqliteService } from './sqlite';
import type { WebRtcService } from './webRtc';

/** The native capabilities that an entry point passes to the app. */
export interface DeviceServices {
  apiUrl: string;
  appVersion: string | undefined;
  deviceName: string | null;
  appLock: AppLockService;
  audioRecorder: AudioRecorderService;
  callAudio: CallAudioService;
  camera: CameraService;
  datePicker: DatePickerService;
  exportedFiles: ExportedFiles;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  notifications: NotificationService;
  passkeys: PasskeyService;
  pickDocument: PickDocument;
  secureStorage: SecureStorage;
  setNativeAppearance: (appearance: AppearanceSetting) => void;
  speechRecognizer: SpeechRecognizerService;
  sqlite: SqliteService;
  webRtc: WebRtcService;
}
