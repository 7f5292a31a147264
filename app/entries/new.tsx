import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewEntryForm } from '@/components/entries/NewEntryForm';
import { ENTRY_TYPES, MAX_NOTE_LENGTH } from '@/domain/entries';

export default function NewEntryRoute(): ReactNode {
  const { type, note = '' } = useLocalSearchParams<{ type?: string; note?: string }>();
  const initialType = ENTRY_TYPES.find((entryType) => entryType === type) ?? 'glucose';
  return <NewEntryForm initialType={initialType} initialNote={note.slice(0, MAX_NOTE_LENGTH)} />;
}
