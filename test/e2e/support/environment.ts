export const SERVER_LOG_PATH = 'test-results/server.log';

/** The global setup chooses free ports and passes the URLs to the workers in these variables. */
export function getServiceUrl(name: 'E2E_API_URL' | 'E2E_PREVIEW_URL'): string {
  const url = process.env[name];
  if (!url) throw new Error(`${name} is not set`);
  return url;
}
