import type { DatePickerService } from './datePicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { AppearanceSetting } from './nativeAppearance';
import type { NetworkMonitor } from './networkMonitor';
import type { SecureStorage } from './secureStorage';
import type { SqliteService } from './sqlite';

/** The native capabilities that an entry point passes to the app. */
export interface DeviceServices {
  apiUrl: string;
  deviceName: string | null;
  datePicker: DatePickerService;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  secureStorage: SecureStorage;
  setNativeAppearance: (appearance: AppearanceSetting) => void;
  sqlite: SqliteService;
}
