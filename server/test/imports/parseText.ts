import type { DateOrder } from '@domain/imports';
import { parseFile, type ParsedEntry, type ParsedFile } from '../../src/modules/imports/parseFile';
import { context } from '../support/testServer';

export async function parseText(
  text: string,
  options: { timezone?: string; dateOrder?: DateOrder } = {},
): Promise<ParsedFile & { entries: ParsedEntry[] }> {
  const entries: ParsedEntry[] = [];
  const parseOptions = { timezone: 'UTC', now: context.getNow(), ...options };
  const parsedFile = await parseFile(Buffer.from(text), parseOptions, (batch) => {
    entries.push(...batch);
  });
  return { ...parsedFile, entries };
}
