import type { Page } from '@playwright/test';

/** Answers the recording's upload with the real server's result for `transcript`, so that no speech model is needed. */
export async function stubTranscription(page: Page, transcript: string): Promise<void> {
  await page.route('**/ai/capabilities', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { canTranscribe: true, canChat: true } }),
  );
  await page.route('**/voice/parse', async (route) => {
    const request = route.request();
    const response = await route.fetch({
      headers: { ...request.headers(), 'content-type': 'application/json' },
      postData: { text: transcript },
    });
    await route.fulfill({ response });
  });
}
