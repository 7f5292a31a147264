import concurrently from 'concurrently';

// Without these, Expo contacts its own services at start-up and fails on a machine without internet.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev --prefix server' },
    { name: 'phone', command: 'expo start --dev-client --port 8081', env },
    { name: 'preview', command: 'expo start dev --web --port 8082', env },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
await result.catch(() => process.exit(1));
