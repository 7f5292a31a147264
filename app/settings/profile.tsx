import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClinicianFields } from '@/components/profile/ClinicianFields';
import { DiabetesTypeField } from '@/components/profile/DiabetesTypeField';
import { NameField } from '@/components/profile/NameField';
import { ProfileFormScreen } from '@/components/profile/ProfileFormScreen';
import type { ProfileUpdate } from '@/lib/api/generated';
import { useUser } from '@/lib/session/useSession';

export default function ProfileSettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const [update, setUpdate] = useState<ProfileUpdate>({});
  const displayName = update.displayName ?? user.displayName;

  return (
    <ProfileFormScreen
      title={t('settings.profile')}
      input={displayName.trim() ? update : null}
      hasChanges={Object.keys(update).length > 0}
    >
      {(showsErrors) => (
        <>
          <NameField
            value={displayName}
            onChange={(text) => setUpdate({ ...update, displayName: text })}
            showsErrors={showsErrors}
          />
          {user.patientProfile && (
            <DiabetesTypeField
              value={update.patientProfile?.diabetesType ?? user.patientProfile.diabetesType}
              onChange={(diabetesType) => setUpdate({ ...update, patientProfile: { diabetesType } })}
              showsErrors={showsErrors}
            />
          )}
          {user.clinicianProfile && (
            <ClinicianFields
              values={{ ...user.clinicianProfile, ...update.clinicianProfile }}
              onChange={(changes) =>
                setUpdate({ ...update, clinicianProfile: { ...update.clinicianProfile, ...changes } })
              }
              showsErrors={showsErrors}
            />
          )}
        </>
      )}
    </ProfileFormScreen>
  );
}
