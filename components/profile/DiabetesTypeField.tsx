import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, type SelectionProps } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { DIABETES_TYPES, type DiabetesType } from '@/domain/profile';

type DiabetesTypeFieldProps = Pick<SelectionProps<DiabetesType>, 'value' | 'onChange'> & {
  showsErrors: boolean;
};

export function DiabetesTypeField({ value, onChange, showsErrors }: DiabetesTypeFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('profile.diabetesType');
  return (
    <FormField label={label} error={showsErrors && !value ? t('profile.choiceRequired') : undefined}>
      <ChipGroup
        label={label}
        options={DIABETES_TYPES}
        getOptionLabel={(type) => t(`profile.diabetesTypes.${type}`)}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}
