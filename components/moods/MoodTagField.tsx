import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipLayout } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { formatMoodTag, MOOD_TAGS } from '@/lib/moods/moodTags';

interface MoodTagFieldProps {
  value: string[];
  /** Offered in addition to `MOOD_TAGS`, so that a deselected custom tag can be selected again. */
  storedTags: string[];
  error?: string;
  onChange: (tags: string[]) => void;
}

export function MoodTagField({ value, storedTags, error, onChange }: MoodTagFieldProps): ReactNode {
  const { t } = useTranslation();

  function toggleTag(tag: string): void {
    onChange(value.includes(tag) ? value.filter((otherTag) => otherTag !== tag) : [...value, tag]);
  }

  return (
    <FormField label={t('moods.tagsLabel')} error={error}>
      <ChipLayout label={t('moods.tagsLabel')}>
        {[...new Set([...MOOD_TAGS, ...storedTags])].map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={formatMoodTag(tag, t)}
            isSelected={value.includes(tag)}
            onPress={() => toggleTag(tag)}
          />
        ))}
      </ChipLayout>
    </FormField>
  );
}
