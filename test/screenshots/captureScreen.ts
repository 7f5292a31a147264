import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { LARGER_TEXT_SCALE, type Settings } from '@/lib/settings/settingsStore';

interface CaptureOptions {
  /** A value above the phone's height shows more of a scrolling screen. */
  height?: number;
  /** Notifications are hidden by default, because seeded reminders and visits can fire during any capture. */
  showsNotifications?: boolean;
}

const HIDE_NOTIFICATIONS_CSS = '.notifications { visibility: hidden; }';
const PHONE_HEIGHT = 844;
const SETTLE_DURATION_MS = 550;
const DEFAULT_VARIANT = {
  width: 390,
  settings: { appearance: 'light', language: 'en', textScale: 1 },
} as const;

const VARIANTS: { width: number; settings: Partial<Settings> }[] = [
  DEFAULT_VARIANT,
  { width: 390, settings: { appearance: 'dark', language: 'en', textScale: 1 } },
  { width: 320, settings: { appearance: 'light', language: 'es', textScale: LARGER_TEXT_SCALE } },
  { width: 390, settings: { appearance: 'light', language: 'en', textScale: 2 } },
];

async function applyVariant(
  page: Page,
  { width, settings }: (typeof VARIANTS)[number],
  height: number,
): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.evaluate((changes) => window.updatePreviewSettings(changes), settings);
  // Animations and measured layouts emit no event when they finish.
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens to merge the results of frames. The app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/**
 * Writes screenshots/<name>.png with the current screen four times: light, dark, Spanish with larger text at
 * 320 points, and 200% text.
 * A serious or critical axe finding in the light variant fails the test without stopping it.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height = PHONE_HEIGHT, showsNotifications = false }: CaptureOptions = {},
): Promise<void> {
  const images: Buffer[] = [];
  for (const variant of VARIANTS) {
    await applyVariant(page, variant, height);
    images.push(await page.screenshot({ style: showsNotifications ? undefined : HIDE_NOTIFICATIONS_CSS }));
  }
  await applyVariant(page, DEFAULT_VARIANT, PHONE_HEIGHT);

  const outputPath = `screenshots/${name}.png`;
  await mkdir(dirname(outputPath), { recursive: true });
  await sharp(images, { join: { across: images.length, shim: 8, background: 'gray' } }).toFile(outputPath);

  expect.soft(await findSeriousViolations(page), `axe findings in ${name}`).toEqual([]);
}
