import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileFormScreen } from '@/components/profile/ProfileFormScreen';
import { TargetRangeFields } from '@/components/profile/TargetRangeFields';
import {
  createTargetRangeForm,
  readTargetRangeForm,
  type TargetRangeForm,
} from '@/lib/profile/targetRangeForm';
import { usePatientProfile } from '@/lib/session/useSession';

export default function GlucoseSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const profile = usePatientProfile();
  const [editedForm, setEditedForm] = useState<TargetRangeForm | null>(null);
  const form = editedForm ?? createTargetRangeForm(profile.unit, profile);
  const patientProfile = readTargetRangeForm(form);

  return (
    <ProfileFormScreen
      title={t('settings.glucose')}
      input={patientProfile && { patientProfile }}
      hasChanges={editedForm !== null}
    >
      {(showsErrors) => (
        <TargetRangeFields
          form={form}
          onChange={setEditedForm}
          diabetesType={profile.diabetesType}
          showsErrors={showsErrors}
        />
      )}
    </ProfileFormScreen>
  );
}
