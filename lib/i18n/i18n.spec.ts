import * as en from './locales/en';
import * as es from './locales/es';

/** Replaces each text with the sorted names of its placeholders. */
function extractPlaceholders(resource: unknown): unknown {
  if (typeof resource === 'string') return [...new Set(resource.match(/\{\{\w+\}\}/g))].sort();
  return Object.fromEntries(
    Object.entries(resource ?? {}).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

it('has the same keys and placeholders in Spanish as in English', () => {
  expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
});
