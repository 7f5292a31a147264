import type { ExpoConfig } from 'expo/config';
import palette from './lib/theme/palette.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.evenday';
const CAMERA_PERMISSION_TEXT = 'Evenday uses the camera so that you can be seen in video visits.';
const MICROPHONE_PERMISSION_TEXT =
  'Evenday uses the microphone when you log by voice and during video visits.';
const SPEECH_PERMISSION_TEXT = 'Evenday turns what you say into log entries, on this phone.';
const FACE_ID_PERMISSION_TEXT = 'Evenday uses Face ID to unlock the app.';
const LOCAL_NETWORK_PERMISSION_TEXT =
  'Evenday uses the local network to connect video visits and to reach a server at your clinic.';

const SPANISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription: 'Evenday usa la cámara para que te vean en las videoconsultas.',
  NSMicrophoneUsageDescription:
    'Evenday usa el micrófono cuando registras con tu voz y en las videoconsultas.',
  NSSpeechRecognitionUsageDescription: 'Evenday convierte lo que dices en registros, en este teléfono.',
  NSFaceIDUsageDescription: 'Evenday usa Face ID para desbloquear la app.',
  NSLocalNetworkUsageDescription:
    'Evenday usa la red local para conectar las videoconsultas y acceder al servidor de tu clínica.',
};

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const buildProfile = process.env.EAS_BUILD_PROFILE ?? 'development';

// Such a build would succeed and then exit at launch.
if (buildProfile !== 'development' && !apiUrl?.startsWith('https://')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL (${String(apiUrl)}) must be an HTTPS URL for the ${buildProfile} profile`,
  );
}

const config: ExpoConfig = {
  name: 'Evenday',
  slug: 'evenday',
  scheme: 'evenday',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: { ios: SPANISH_PERMISSION_TEXTS } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Passkeys belong to the server's host, which lists this app in apple-app-site-association.
    associatedDomains: apiUrl ? [`webcredentials:${new URL(apiUrl).hostname}`] : undefined,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_PERMISSION_TEXT,
      RCTAsyncStorageExcludeFromBackup: true,
      // Without it, iOS suspends a video visit when the user opens another app.
      UIBackgroundModes: ['audio'],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: palette.light.primary,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-sqlite',
    './plugins/withNotificationIcon',
    // notifee ships its Android core as a local Maven repository. The path is relative to android/app.
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    'expo-secure-store',
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION_TEXT }],
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION_TEXT, enableBackgroundPlayback: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION_TEXT,
        speechRecognitionPermission: SPEECH_PERMISSION_TEXT,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: MICROPHONE_PERMISSION_TEXT,
        barcodeScannerEnabled: false,
      },
    ],
    [
      '@config-plugins/react-native-webrtc',
      { cameraPermission: CAMERA_PERMISSION_TEXT, microphonePermission: MICROPHONE_PERMISSION_TEXT },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: palette.light.background,
        dark: { backgroundColor: palette.dark.background },
      },
    ],
  ],
};

export default config;
