import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFormScreen } from '@/components/profile/ProfileFormScreen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import {
  MAX_CARE_PLAN_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PHONE_NUMBER_LENGTH,
  PHONE_NUMBER_PATTERN,
} from '@/domain/profile';
import { usePatientProfile } from '@/lib/session/useSession';

export default function CarePlanSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const profile = usePatientProfile();
  const [initialValues] = useState({
    plan: profile.carePlan ?? '',
    name: profile.emergencyContactName ?? '',
    phone: profile.emergencyContactPhone ?? '',
  });
  const [values, setValues] = useState(initialValues);
  const patientProfile = {
    carePlan: values.plan.trim() || null,
    emergencyContactName: values.name.trim() || null,
    emergencyContactPhone: values.phone.trim() || null,
  };
  const hasContact =
    patientProfile.emergencyContactName !== null || patientProfile.emergencyContactPhone !== null;
  const isValid = !hasContact || PHONE_NUMBER_PATTERN.test(values.phone.trim());

  return (
    <ProfileFormScreen
      title={t('settings.carePlan')}
      input={isValid ? { patientProfile } : null}
      hasChanges={values !== initialValues}
    >
      {(showsErrors) => (
        <>
          <TextField
            label={t('settings.carePlanLabel')}
            hint={t('settings.carePlanHint')}
            placeholder={t('settings.carePlanPlaceholder')}
            multiline
            lineCount={5}
            maxLength={MAX_CARE_PLAN_LENGTH}
            value={values.plan}
            onChangeText={(plan) => setValues({ ...values, plan })}
          />
          <SectionHeader title={t('settings.emergencyContact')} />
          <TextField
            label={t('settings.contactName')}
            icon="person-outline"
            autoCapitalize="words"
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            value={values.name}
            onChangeText={(name) => setValues({ ...values, name })}
          />
          <TextField
            label={t('settings.contactPhone')}
            icon="call-outline"
            inputMode="tel"
            maxLength={MAX_PHONE_NUMBER_LENGTH}
            value={values.phone}
            onChangeText={(phone) => setValues({ ...values, phone })}
            error={showsErrors && !isValid ? t('settings.invalidPhone') : undefined}
          />
        </>
      )}
    </ProfileFormScreen>
  );
}
