import { HOUR_MS } from '@domain/calendar';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import type { RateLimit } from '../../http/rateLimiter';
import type { FileDownload } from '../../http/route';
import { getUser } from '../profile/repository';
import { userSchema, type User } from '../profile/schemas';
import { readSectionBatches } from './exportReader';
import { buildExportSections } from './exportSections';

const EXPORT_FORMAT_VERSION = 1;

export const EXPORT_RATE_LIMIT: RateLimit = { name: 'account_export', maxCount: 10, windowMs: HOUR_MS };

/** Writes one item per line, so that a text editor can open a large export. */
async function* serializeArray(batches: AsyncIterable<object[]>): AsyncGenerator<string> {
  yield '[';
  let separator = '\n';
  for await (const items of batches) {
    yield separator + items.map((item) => JSON.stringify(item)).join(',\n');
    separator = ',\n';
  }
  yield ']';
}

async function* serializeAccount(database: Database, user: User, exportedAt: Date): AsyncGenerator<string> {
  yield `{"formatVersion":${EXPORT_FORMAT_VERSION},"exportedAt":${JSON.stringify(exportedAt)}`;
  yield `,\n"user":${JSON.stringify(user)}`;
  for (const [name, section] of Object.entries(buildExportSections(user))) {
    yield `,\n${JSON.stringify(name)}:`;
    yield* serializeArray(readSectionBatches(database, section));
  }
  yield '}\n';
}

export async function exportAccount(
  { database, rateLimiter, getNow }: AppContext,
  userId: string,
): Promise<FileDownload> {
  await rateLimiter.consume(EXPORT_RATE_LIMIT, userId);
  const user = userSchema.parse(await getUser(database, userId));
  return { fileName: 'evenday-account.json', chunks: serializeAccount(database, user, getNow()) };
}
