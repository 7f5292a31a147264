import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

interface AiChatWelcomeProps {
  isAvailable: boolean;
  /** Without it, no suggestions are offered. */
  onSelectSuggestion?: (text: string) => void;
}

const SUGGESTIONS = ['burnout', 'worry', 'success'] as const;

/** The state of a chat without messages. */
export function AiChatWelcome({ isAvailable, onSelectSuggestion }: AiChatWelcomeProps): ReactNode {
  const { t } = useTranslation();
  if (!isAvailable) {
    return (
      <EmptyState
        icon="moon-outline"
        tone="neutral"
        title={t('aiChat.unavailable.title')}
        message={t('aiChat.unavailable.message')}
      >
        <Button
          label={t('exercises.catalog.breathing.title')}
          icon="leaf"
          variant="tonal"
          onPress={() => router.push('/wellbeing/exercises/breathing')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="chatbubble-ellipses-outline"
      title={t('aiChat.welcome.title')}
      message={t('aiChat.welcome.message')}
    >
      {onSelectSuggestion &&
        SUGGESTIONS.map((suggestion) => {
          const text = t(`aiChat.suggestions.${suggestion}`);
          return (
            <Button
              key={suggestion}
              label={text}
              variant="tonal"
              size="small"
              onPress={() => onSelectSuggestion(text)}
            />
          );
        })}
    </EmptyState>
  );
}
