import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { LARGER_TEXT_SCALE, type Settings } from '@/lib/settings/settingsStore';
import { findBrokenWords, findSeriousViolations } from './audits';

interface CaptureOptions {
  /** A value above the phone's height shows more of a scrolling screen. */
  height?: number;
  /** Notifications are hidden by default, because seeded reminders and visits can fire during any capture. */
  showsNotifications?: boolean;
  /** A sheet keeps the language that it was opened in, so this opens it for each variant. */
  openSheet?: () => Promise<void>;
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
  { width: 360, settings: { appearance: 'light', language: 'es', textScale: 1 } },
  { width: 320, settings: { appearance: 'light', language: 'es', textScale: 1 } },
  { width: 320, settings: { appearance: 'light', language: 'es', textScale: LARGER_TEXT_SCALE } },
  { width: 390, settings: { appearance: 'light', language: 'en', textScale: 2 } },
];

/** axe is slow, so it runs only on the light and the dark variant. */
const AXE_VARIANT_COUNT = 2;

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

async function dismissSheet(page: Page): Promise<void> {
  // The backdrop is always visible at the top edge.
  await page.mouse.click(1, 1);
  await page.getByTestId('sheet').waitFor({ state: 'detached' });
}

/**
 * Writes screenshots/<name>.png with the current screen in each of VARIANTS.
 * A broken word, or a serious or critical axe finding, fails the test without stopping it.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { height = PHONE_HEIGHT, showsNotifications = false, openSheet }: CaptureOptions = {},
): Promise<void> {
  const images: Buffer[] = [];
  for (const [index, variant] of VARIANTS.entries()) {
    await applyVariant(page, variant, height);
    if (openSheet) {
      await openSheet();
      await page.waitForTimeout(SETTLE_DURATION_MS);
    }
    images.push(await page.screenshot({ style: showsNotifications ? undefined : HIDE_NOTIFICATIONS_CSS }));
    expect.soft(await findBrokenWords(page), `broken words in ${name}, variant ${index}`).toEqual([]);
    if (index < AXE_VARIANT_COUNT) {
      expect.soft(await findSeriousViolations(page), `axe findings in ${name}, variant ${index}`).toEqual([]);
    }
    if (openSheet) await dismissSheet(page);
  }
  await applyVariant(page, DEFAULT_VARIANT, PHONE_HEIGHT);

  const outputPath = `screenshots/${name}.png`;
  await mkdir(dirname(outputPath), { recursive: true });
  await sharp(images, { join: { across: images.length, shim: 8, background: 'gray' } }).toFile(outputPath);
}

/** Captures the sheet that `control` opens, or the one behind that sheet's option at `optionIndex`. It stays open. */
export async function captureSheet(
  page: Page,
  name: string,
  control: Locator,
  optionIndex?: number,
): Promise<void> {
  // The control's label changes with the language, so a test ID identifies it.
  await control.evaluate((element, testId) => element.setAttribute('data-testid', testId), name);
  async function openSheet(): Promise<void> {
    await page.getByTestId(name).click();
    if (optionIndex !== undefined) {
      await page.getByTestId('sheet').getByRole('button').nth(optionIndex).click();
    }
  }
  await captureScreen(page, name, { openSheet });
  await openSheet();
}
