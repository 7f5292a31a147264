export const DEVELOPMENT_API_PORT = 4000;

interface ApiUrlSources {
  configuredUrl: string | undefined;
  /** `host:port` of the Metro server that a development build loaded from. */
  metroHost: string | undefined;
  isDevelopmentBuild: boolean;
}

export function resolveApiUrl({
  configuredUrl,
  metroHost = 'localhost',
  isDevelopmentBuild,
}: ApiUrlSources): string {
  if (!isDevelopmentBuild && !configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL (${String(configuredUrl)}) must be an HTTPS URL in a release build`);
  }
  return configuredUrl
    ? configuredUrl.replace(/\/+$/, '')
    : `http://${metroHost.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
}
