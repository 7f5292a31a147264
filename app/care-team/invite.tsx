import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormExit } from '@/components/navigation/useFormExit';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import { TextField } from '@/components/ui/TextField';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH } from '@/domain/profile';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { useInviteClinician } from '@/lib/careLinks/useCareTeam';

const STEPS = [
  { name: 'email', icon: 'mail' },
  { name: 'accept', icon: 'people' },
  { name: 'consent', icon: 'lock-closed' },
] as const;

export default function InviteRoute(): ReactNode {
  const { t } = useTranslation();
  const [emailText, setEmailText] = useState('');
  const mutation = useInviteClinician();
  const email = emailText.trim().toLowerCase();
  const isValid = EMAIL_PATTERN.test(email);
  const isAddressRejected = hasErrorCode(mutation.error, 'self_invitation', 'already_invited');
  const rejectionMessage =
    isAddressRejected && mutation.variables === email ? getErrorMessage(mutation.error, t) : undefined;
  useFormExit({ hasChanges: email !== '', isFinished: mutation.isSuccess });

  return (
    <FormScreen
      title={t('careLinks.invitation.title')}
      submitLabel={t('careLinks.invitation.send')}
      input={isValid ? email : null}
      mutation={{ ...mutation, error: isAddressRejected ? null : mutation.error }}
    >
      {(showsErrors) => (
        <>
          <TextField
            label={t('careLinks.invitation.email')}
            icon="mail-outline"
            placeholder={t('careLinks.invitation.emailPlaceholder')}
            hint={t('careLinks.invitation.emailHint')}
            error={showsErrors && !isValid ? t('auth.invalidEmail') : rejectionMessage}
            value={emailText}
            onChangeText={setEmailText}
            maxLength={MAX_EMAIL_LENGTH}
            inputMode="email"
            // Autofill would offer the patient's own address.
            autoComplete="off"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
          />
          <ListSection title={t('careLinks.invitation.stepsTitle')}>
            {STEPS.map(({ name, icon }) => (
              <ListItem
                key={name}
                icon={icon}
                title={t(`careLinks.invitation.steps.${name}.title`)}
                subtitle={t(`careLinks.invitation.steps.${name}.description`)}
              />
            ))}
          </ListSection>
        </>
      )}
    </FormScreen>
  );
}
