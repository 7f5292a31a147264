import type { Transaction } from '../../database/client';
import type { Change } from './changes';
import { insertSupersededVersions, selectSupersededVersions, type StoredVersion } from './repository';

function getVersionKey({ id, clientUpdatedAt }: Omit<StoredVersion, 'updatedAt'>): string {
  return `${id}@${clientUpdatedAt}`;
}

/** The later `updatedAt` wins, a tie goes to the upload, and an edit wins over the version it was made from. */
function shouldReplace(change: Change<unknown>, stored: StoredVersion): boolean {
  return (
    change.updatedAt >= stored.updatedAt ||
    getVersionKey(change) === getVersionKey(stored) ||
    change.baseVersions.includes(stored.updatedAt) ||
    change.baseVersions.includes(stored.clientUpdatedAt)
  );
}

/**
 * Returns the changes that win against `storedVersions` and each other, and records each loser as superseded.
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

  const acceptedById = new Map<string, Change<Fields>>();
  const losingVersions: StoredVersion[] = [];
  function markSuperseded(version: StoredVersion): void {
    losingVersions.push(version);
    supersededKeys.add(getVersionKey(version));
  }

  for (const change of changes) {
    const stored = acceptedById.get(change.id) ?? storedById.get(change.id);
    if (!stored) {
      acceptedById.set(change.id, change);
    } else if (!supersededKeys.has(getVersionKey(change)) && shouldReplace(change, stored)) {
      const isNewVersion = getVersionKey(change) !== getVersionKey(stored);
      const updatedAt =
        isNewVersion && change.updatedAt > stored.updatedAt ? change.updatedAt : stored.updatedAt;
      acceptedById.set(change.id, { ...change, updatedAt });
      if (isNewVersion) markSuperseded(stored);
    } else {
      markSuperseded(change);
    }
  }
  await insertSupersededVersions(transaction, patientId, losingVersions);
  return [...acceptedById.values()];
}
