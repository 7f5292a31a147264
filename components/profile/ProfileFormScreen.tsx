import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormExit } from '@/components/navigation/useFormExit';
import { FormScreen, type FormScreenProps } from '@/components/ui/FormScreen';
import type { ProfileUpdate } from '@/lib/api/generated';
import { showSuccessToast } from '@/lib/feedback/toasts';
import { useUpdateProfile } from '@/lib/profile/useProfile';

type ProfileFormScreenProps = Pick<FormScreenProps<ProfileUpdate>, 'title' | 'input' | 'children'> & {
  hasChanges: boolean;
};

export function ProfileFormScreen({ hasChanges, ...formProps }: ProfileFormScreenProps): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile(() => showSuccessToast(t('common.saved')));
  useFormExit({ hasChanges, isFinished: updateProfile.isSuccess });
  return <FormScreen {...formProps} submitLabel={t('common.save')} mutation={updateProfile} />;
}
