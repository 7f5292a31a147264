import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiabetesTypeField } from '@/components/profile/DiabetesTypeField';
import { NameField } from '@/components/profile/NameField';
import { TargetRangeFields } from '@/components/profile/TargetRangeFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { DEFAULT_TARGET_RANGE } from '@/domain/glucose';
import type { DiabetesType } from '@/domain/profile';
import { createTargetRangeForm, readTargetRangeForm } from '@/lib/profile/targetRangeForm';
import { useCompleteOnboarding } from '@/lib/profile/useProfile';

export default function PatientOnboardingRoute(): ReactNode {
  const { t } = useTranslation();
  const [displayName, setDisplayName] = useState('');
  const [diabetesType, setDiabetesType] = useState<DiabetesType | null>(null);
  const [rangeForm, setRangeForm] = useState(createTargetRangeForm('mgdl', DEFAULT_TARGET_RANGE));
  const completeOnboarding = useCompleteOnboarding();
  const glucoseSettings = readTargetRangeForm(rangeForm);
  const isValid = displayName.trim() !== '' && diabetesType !== null && glucoseSettings !== null;

  return (
    <FormScreen
      title={t('profile.aboutYou')}
      submitLabel={t('profile.finishOnboarding')}
      input={isValid ? { role: 'patient', displayName, diabetesType, ...glucoseSettings } : null}
      mutation={completeOnboarding}
    >
      {(showsErrors) => (
        <>
          <NameField value={displayName} onChange={setDisplayName} showsErrors={showsErrors} />
          <DiabetesTypeField value={diabetesType} onChange={setDiabetesType} showsErrors={showsErrors} />
          <TargetRangeFields
            form={rangeForm}
            onChange={setRangeForm}
            diabetesType={diabetesType}
            showsErrors={showsErrors}
          />
        </>
      )}
    </FormScreen>
  );
}
