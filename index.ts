// Fast Refresh requires this import to be first.
import '@expo/metro-runtime';
import './lib/i18n/intlPolyfills';
import { createDeviceServices } from './lib/device/createDeviceServices';
import { registerApp } from './registerApp';

registerApp(createDeviceServices());
