import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormExit } from '@/components/navigation/useFormExit';
import { FormScreen } from '@/components/ui/FormScreen';
import { Illustration } from '@/components/ui/Illustration';
import { TextField } from '@/components/ui/TextField';
import { ThemedText } from '@/components/ui/ThemedText';
import { MAX_ALIAS_LENGTH, MIN_ALIAS_LENGTH } from '@/domain/community';
import { findAliasError } from '@/domain/communityAlias';
import { hasErrorCode } from '@/lib/api/errors';
import { useSaveMembership } from '@/lib/community/useMembership';
import { useUser } from '@/lib/session/useSession';
import { Guidelines } from './Guidelines';

interface MembershipFormProps {
  /** `edit` closes its screen after saving. `join` is replaced by the content of `MembershipGate`. */
  mode: 'join' | 'edit';
  savedAlias: string;
}

export function MembershipForm({ mode, savedAlias }: MembershipFormProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const [aliasText, setAliasText] = useState(savedAlias);
  const mutation = useSaveMembership(t(`community.membership.${mode}.saved`));
  const alias = aliasText.trim();
  const aliasError = findAliasError(alias, user);
  const hasAliasConflict = hasErrorCode(mutation.error, 'alias_taken');
  useFormExit({ hasChanges: alias !== savedAlias, isFinished: mode === 'edit' && mutation.isSuccess });

  function getAliasErrorMessage(): string | undefined {
    if (alias.length < MIN_ALIAS_LENGTH) {
      return t('community.membership.aliasTooShort', { minLength: MIN_ALIAS_LENGTH });
    }
    if (aliasError) return t(`errors.${aliasError}`);
    return hasAliasConflict && mutation.variables === alias ? t('errors.alias_taken') : undefined;
  }

  return (
    <FormScreen
      title={t(mode === 'join' ? 'community.title' : 'community.membership.title')}
      submitLabel={t(`community.membership.${mode}.submit`)}
      input={aliasError ? null : alias}
      // `alias_taken` is shown under the field instead of above the button.
      mutation={{ ...mutation, error: hasAliasConflict ? null : mutation.error }}
    >
      {(showsErrors) => (
        <>
          {mode === 'join' && (
            <>
              <Illustration icon="people" />
              <ThemedText role="heading" variant="title" align="center">
                {t('community.membership.welcome')}
              </ThemedText>
            </>
          )}
          <TextField
            label={t('community.membership.alias')}
            icon="at"
            hint={t(
              user.role === 'clinician'
                ? 'community.membership.clinicianHint'
                : 'community.membership.patientHint',
            )}
            error={showsErrors ? getAliasErrorMessage() : undefined}
            value={aliasText}
            onChangeText={setAliasText}
            maxLength={MAX_ALIAS_LENGTH}
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
          <Guidelines />
        </>
      )}
    </FormScreen>
  );
}
