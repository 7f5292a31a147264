import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipLayout } from '@/components/ui/ChipGroup';
import { ThemedText } from '@/components/ui/ThemedText';
import { formatEntryAmount } from '@/lib/entries/entryText';
import { usePatientFormatter } from '@/lib/format/usePatientFormatter';
import { formatQuestion, QUICK_ANSWERS } from '@/lib/voice/followUp';
import { DraftHeader } from './DraftHeader';
import type { DraftProps } from './draftProps';

export function QuestionCard({ draft, onChange, onEdit, onRemove }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const formatter = usePatientFormatter();
  const quickAnswers = QUICK_ANSWERS[draft.parsed.type];
  return (
    <Card>
      <DraftHeader values={draft.values} onRemove={onRemove}>
        <ThemedText weight="semibold">{formatQuestion(draft, t)}</ThemedText>
      </DraftHeader>
      <ChipLayout label={t('voice.answers')}>
        {quickAnswers.map((value) => (
          <Chip
            key={value}
            label={formatEntryAmount({ value, unit: draft.values.unit }, formatter, t)}
            onPress={() => onChange({ valueText: String(value) })}
          />
        ))}
        <Chip
          label={t(quickAnswers.length > 0 ? 'voice.otherAnswer' : 'voice.enterNumber')}
          onPress={onEdit}
        />
      </ChipLayout>
    </Card>
  );
}
