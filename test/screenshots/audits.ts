import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

export async function findSeriousViolations(page: Page): Promise<string[]> {
  // Legacy mode skips the extra page that axe opens to merge the results of frames. The app has no frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Returns the words that wrap across two lines. A word of more than 16 letters may not fit any line. */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent?.matchAll(/(?<!\p{L})\p{L}{2,16}(?!\p{L})/gu) ?? []) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
