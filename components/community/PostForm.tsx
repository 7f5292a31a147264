import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormExit } from '@/components/navigation/useFormExit';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ChipLayout } from '@/components/ui/ChipGroup';
import { Footnote } from '@/components/ui/Footnote';
import { FormField } from '@/components/ui/FormField';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { TextField } from '@/components/ui/TextField';
import { MAX_POST_LENGTH, POST_TOPICS, type PostTopic } from '@/domain/community';
import { usePostDraft } from '@/lib/community/usePostDraft';
import { useFormatter } from '@/lib/format/useFormatter';
import { usePublishPost } from './usePublishPost';

export function PostForm({ alias, initialTopic }: { alias: string; initialTopic?: PostTopic }): ReactNode {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const { draft, editDraft } = usePostDraft(initialTopic);
  const mutation = usePublishPost(null);
  const text = draft.text.trim();
  const excessCount = text.length - MAX_POST_LENGTH;
  useFormExit({ hasChanges: text !== '', isFinished: mutation.isSuccess });

  function getTextError(showsErrors: boolean): string | undefined {
    if (excessCount > 0) return t('conversation.tooLong', { count: excessCount });
    return showsErrors && text === '' ? t('community.composer.textRequired') : undefined;
  }

  return (
    <FormScreen
      title={t('community.composer.title')}
      submitLabel={t('community.publish')}
      input={text === '' || excessCount > 0 ? null : { ...draft, text }}
      mutation={mutation}
    >
      {(showsErrors) => (
        <>
          <FormField label={t('community.composer.topic')}>
            <ChipLayout label={t('community.composer.topic')} isScrollable>
              {POST_TOPICS.map((topic) => (
                <Chip
                  key={topic}
                  role="checkbox"
                  label={t(`community.topics.${topic}`)}
                  isSelected={topic === draft.topic}
                  onPress={() => editDraft({ topic: topic === draft.topic ? undefined : topic })}
                />
              ))}
            </ChipLayout>
          </FormField>
          <TextField
            label={t('community.composer.text')}
            placeholder={t(`community.prompts.${draft.topic ?? 'all'}`)}
            hint={t('community.composer.counter', {
              length: formatCount(text.length),
              maxLength: formatCount(MAX_POST_LENGTH),
            })}
            error={getTextError(showsErrors)}
            value={draft.text}
            onChangeText={(newText) => editDraft({ text: newText })}
            multiline
            lineCount={4}
            autoFocus
          />
          <ListCard>
            <ListItem
              leading={<Avatar name={alias} />}
              title={t('community.membership.title')}
              subtitle={t('community.composer.postingAs', { alias })}
              onPress={() => router.push('/community/alias')}
            />
          </ListCard>
          <Footnote icon="lock-closed-outline" text={t('community.composer.privacy')} />
        </>
      )}
    </FormScreen>
  );
}
