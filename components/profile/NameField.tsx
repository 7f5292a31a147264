import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/TextField';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/profile';

interface NameFieldProps {
  value: string;
  onChange: (value: string) => void;
  showsErrors: boolean;
}

export function NameField({ value, onChange, showsErrors }: NameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('profile.name')}
      icon="person-outline"
      value={value}
      onChangeText={onChange}
      error={showsErrors && !value.trim() ? t('profile.nameRequired') : undefined}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}
