import type { DateOrder } from '@domain/imports';
import { parseFile, type ParsedFile } from '../../src/modules/imports/parseFile';
import { context } from '../support/testServer';

export function parseText(
  text: string,
  options: { timezone?: string; dateOrder?: DateOrder } = {},
): Promise<ParsedFile> {
  return parseFile(Buffer.from(text), { timezone: 'UTC', now: context.getNow(), ...options });
}
