import { randomUUID } from 'expo-crypto';
import type { EntrySource } from '@/domain/entries';
import { hasImportedActionClass } from '@/domain/insulins';
import type { Entry } from '@/lib/api/generated';
import type { EntryFields } from './entryForm';

/** With `editedEntry`, the result keeps that entry's ID, source and version. */
export function createEntry(fields: EntryFields, source: EntrySource, editedEntry?: Entry): Entry {
  const now = new Date().toISOString();
  const identity = editedEntry ?? { id: randomUUID(), source, createdAt: now, updatedAt: now };
  const entry = { ...identity, ...fields, occurredAt: fields.occurredAt ?? now };
  return editedEntry && hasImportedActionClass(entry)
    ? { ...entry, insulinActionClass: editedEntry.insulinActionClass }
    : entry;
}
