import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClinicianFields, type ClinicianFormValues } from '@/components/profile/ClinicianFields';
import { NameField } from '@/components/profile/NameField';
import { FormScreen } from '@/components/ui/FormScreen';
import { useCompleteOnboarding } from '@/lib/profile/useProfile';

export default function ClinicianOnboardingRoute(): ReactNode {
  const { t } = useTranslation();
  const [displayName, setDisplayName] = useState('');
  const [values, setValues] = useState<ClinicianFormValues>({ specialty: null, organization: '' });
  const completeOnboarding = useCompleteOnboarding();
  const { specialty, organization } = values;

  return (
    <FormScreen
      title={t('profile.aboutYou')}
      submitLabel={t('profile.finishOnboarding')}
      input={
        displayName.trim() && specialty ? { role: 'clinician', displayName, specialty, organization } : null
      }
      mutation={completeOnboarding}
    >
      {(showsErrors) => (
        <>
          <NameField value={displayName} onChange={setDisplayName} showsErrors={showsErrors} />
          <ClinicianFields
            values={values}
            onChange={(changes) => setValues({ ...values, ...changes })}
            showsErrors={showsErrors}
          />
        </>
      )}
    </FormScreen>
  );
}
