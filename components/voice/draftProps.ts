import type { EntryFieldProps } from '@/components/entries/entryFieldProps';
import type { EditableDraft } from '@/lib/voice/conversation';

export interface DraftProps extends Omit<EntryFieldProps, 'values'> {
  draft: EditableDraft;
  onEdit: () => void;
  onRemove: () => void;
}
