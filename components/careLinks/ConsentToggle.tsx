import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { requestConfirmation } from '@/components/ui/sheets';
import { ToggleItem } from '@/components/ui/ToggleItem';
import { getErrorMessage } from '@/lib/api/errors';
import { useSetReportConsent, type ActiveMember } from '@/lib/careLinks/useCareTeam';
import { formatPastDate } from '@/lib/format/pastDate';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { SPACING } from '@/lib/theme/tokens';
import { ConsentDetails } from './ConsentDetails';

/** The switch is never optimistic: it moves only after the server has confirmed the change. */
export function ConsentToggle({ member }: { member: ActiveMember }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const setConsent = useSetReportConsent(member);
  const name = member.clinician.displayName;
  // A request can fail after the server has applied it, in which case a refetch shows the requested value.
  const hasFailed = setConsent.isError && setConsent.variables !== member.reportConsent;

  async function changeConsent(reportConsent: boolean): Promise<void> {
    const isConfirmed =
      !reportConsent ||
      (await requestConfirmation({
        title: t('careLinks.consent.title', { name }),
        details: <ConsentDetails verifiedEmail={member.inviteEmail} />,
        confirmLabel: t('careLinks.consent.confirm'),
        cancelLabel: t('common.notNow'),
      }));
    if (isConfirmed) setConsent.mutate(reportConsent);
  }

  function formatStatus(): string {
    if (setConsent.isPending) return t('careLinks.consent.saving');
    if (!member.reportConsent) return t('careLinks.consent.off');
    if (member.lastOpenedAt === null) return t('careLinks.consent.neverOpened');
    return t('careLinks.consent.lastOpened', {
      date: formatPastDate(member.lastOpenedAt, nowMs, formatter, t),
    });
  }

  const title = t('careLinks.consent.label');
  const status = formatStatus();
  return (
    <View>
      <ToggleItem
        title={title}
        subtitle={status}
        aria-label={`${name}: ${title}. ${status}`}
        isOn={member.reportConsent}
        isDisabled={setConsent.isPending}
        onChange={(isOn) => void changeConsent(isOn)}
      />
      {hasFailed && (
        <View style={styles.error}>
          <Banner
            tone="danger"
            icon="alert-circle"
            message={t(
              member.reportConsent ? 'careLinks.consent.revokeFailed' : 'careLinks.consent.grantFailed',
              {
                reason: getErrorMessage(setConsent.error, t),
              },
            )}
            action={{ label: t('common.retry'), onPress: () => setConsent.mutate(setConsent.variables) }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.gap },
});
