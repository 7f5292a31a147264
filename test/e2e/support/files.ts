import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './actions';

/** Presses a button that shares a file, which the preview downloads, and returns the file's text. */
export async function readSharedFile(page: Page, buttonName: RegExp): Promise<string> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}

export async function pickFile(page: Page, content: string, name = 'export.csv'): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Choose a(nother)? file$/),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Prints with Chromium, which is also the engine that expo-print uses on Android. */
export async function printHtml(
  appPage: Page,
  html: string,
  options: { format: string; path?: string },
): Promise<Buffer> {
  const page = await appPage.context().newPage();
  await page.setContent(html);
  const pdf = await page.pdf(options);
  await page.close();
  return pdf;
}
