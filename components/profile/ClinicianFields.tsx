import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { TextField } from '@/components/ui/TextField';
import { MAX_ORGANIZATION_LENGTH, SPECIALTIES, type Specialty } from '@/domain/profile';
import type { ClinicianProfile } from '@/lib/api/generated';

export interface ClinicianFormValues {
  specialty: Specialty | null;
  organization: string;
}

interface ClinicianFieldsProps {
  values: ClinicianFormValues;
  onChange: (changes: Partial<ClinicianProfile>) => void;
  showsErrors: boolean;
}

export function ClinicianFields({ values, onChange, showsErrors }: ClinicianFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('profile.organization')}
        hint={t('profile.organizationHint')}
        value={values.organization}
        onChangeText={(organization) => onChange({ organization })}
        maxLength={MAX_ORGANIZATION_LENGTH}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormField
        label={t('profile.specialty')}
        error={showsErrors && !values.specialty ? t('profile.choiceRequired') : undefined}
      >
        <ChipGroup
          label={t('profile.specialty')}
          options={SPECIALTIES}
          getOptionLabel={(specialty) => t(`profile.specialties.${specialty}`)}
          value={values.specialty}
          onChange={(specialty) => onChange({ specialty })}
        />
      </FormField>
    </>
  );
}
