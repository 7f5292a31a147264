import type { Locator, Page } from '@playwright/test';
import { readSignInCode } from './accounts';

/** Ignores the screens that stay mounted behind the current one, and everything behind a sheet. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

/** A string must equal the whole label, which for a list item includes its subtitle. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, name).click();
}

export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a code');
  await getText(page, 'Check your e-mail').waitFor();
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel('Code digit').first().fill(readSignInCode(email));
}

export async function completePatientOnboarding(page: Page): Promise<void> {
  await pressButton(page, /^I have diabetes/);
  await page.getByLabel('Your name').fill('Alex Moreno');
  await selectOption(page, 'Type 1');
  await pressButton(page, 'Get started');
}

export async function addReading(page: Page, valueText: string): Promise<void> {
  await pressButton(page, 'Add');
  await page.getByLabel('Glucose reading').fill(valueText);
  await pressButton(page, 'Save');
}

/** Unlike `boundingBox`, this leaves out the stroke of an SVG shape. */
export function getBounds(locator: Locator): Promise<DOMRect> {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
}
