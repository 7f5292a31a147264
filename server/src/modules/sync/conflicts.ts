import type { Transaction } from '../../database/client';
import type { Change } from './changes';
import { insertSupersededVersions, selectSupersededVersions, type StoredVersion } from './repository';

function getVersionKey({ id, clientUpdatedAt }: Omit<StoredVersion, 'updatedAt'>): string {
  return `${id}@${clientUpdatedAt.getTime()}`;
}

/** The later `updatedAt` wins, a tie goes to the upload, and an edit wins over the version it was made from. */
function shouldReplace(change: Change<unknown>, stored: StoredVersion): boolean {
  const storedTimesMs = [stored.updatedAt.getTime(), stored.clientUpdatedAt.getTime()];
  return (
    change.updatedAt >= stored.updatedAt ||
    getVersionKey(change) === getVersionKey(stored) ||
    change.baseVersions.some((baseVersion) => storedTimesMs.includes(baseVersion.getTime()))
  );
}

/**
 * Returns the changes that win against `storedVersions`, and records each losing version as superseded.
 * Clock correction includes network latency, so timestamps alone cannot tell a slow retry from a new edit.
 */
export async function resolveConflicts<Fields>(
  transaction: Transaction,
  patientId: string,
  changes: Change<Fields>[],
  storedVersions: StoredVersion[],
): Promise<Change<Fields>[]> {
  const storedById = new Map(storedVersions.map((version) => [version.id, version]));
  const supersededKeys = new Set(
    (await selectSupersededVersions(transaction, patientId, [...storedById.keys()])).map(getVersionKey),
  );

  const acceptedChanges: Change<Fields>[] = [];
  const losingVersions: StoredVersion[] = [];
  for (const change of changes) {
    const stored = storedById.get(change.id);
    if (!stored) {
      acceptedChanges.push(change);
    } else if (!supersededKeys.has(getVersionKey(change)) && shouldReplace(change, stored)) {
      const isNewVersion = getVersionKey(change) !== getVersionKey(stored);
      const updatedAt =
        isNewVersion && change.updatedAt > stored.updatedAt ? change.updatedAt : stored.updatedAt;
      acceptedChanges.push({ ...change, updatedAt });
      if (isNewVersion) losingVersions.push(stored);
    } else {
      losingVersions.push(change);
    }
  }
  await insertSupersededVersions(transaction, patientId, losingVersions);
  return acceptedChanges;
}
