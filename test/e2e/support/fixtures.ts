import {
  expect,
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { API_URL_STORAGE_KEY, KEY_VALUE_STORAGE_PREFIX, SECURE_STORAGE_PREFIX } from '@/dev/previewControls';
import { createSessionStorage } from '@/lib/session/sessionStorage';
import { createMemoryStorage } from '@/test/fakes/memoryStorage';
import type { Account } from './accounts';
import { getServiceUrl } from './environment';

interface OpenAppOptions extends BrowserContextOptions {
  path?: string;
  /** Runs before the app loads, for example to install a clock or intercept requests. */
  preparePage?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a new simulated phone, signed in as `account` unless that is null. */
type OpenApp = (account: Account | null, options?: OpenAppOptions) => Promise<Page>;

async function buildSessionItems({
  user,
  accessToken,
  refreshToken,
}: Account): Promise<{ name: string; value: string }[]> {
  const device = { secureStorage: createMemoryStorage(), keyValueStorage: createMemoryStorage() };
  await createSessionStorage(device).writeSession({ user, accessToken, refreshToken });
  return [
    ...[...device.secureStorage.items].map(([key, value]) => ({ name: SECURE_STORAGE_PREFIX + key, value })),
    ...[...device.keyValueStorage.items].map(([key, value]) => ({
      name: KEY_VALUE_STORAGE_PREFIX + key,
      value,
    })),
  ];
}

export const test = base.extend<{ openApp: OpenApp }>({
  async openApp({ browser }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async (account, { path = '/', preparePage, ...contextOptions } = {}) => {
      const origin = getServiceUrl('E2E_PREVIEW_URL');
      const localStorage = [
        { name: API_URL_STORAGE_KEY, value: getServiceUrl('E2E_API_URL') },
        ...(account ? await buildSessionItems(account) : []),
      ];
      const context = await browser.newContext({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await preparePage?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors.map((error) => error.stack)).toEqual([]);
  },
});
