import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { confirmAction } from '@/components/ui/sheets';
import { ToggleItem } from '@/components/ui/ToggleItem';
import type { ActiveMember } from '@/lib/careLinks/useCareTeam';
import { useReportConsent } from '@/lib/careLinks/useReportConsent';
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
  const { setConsent, isPending, errorMessage } = useReportConsent(member);
  const name = member.clinician.displayName;

  function confirmGrant(): void {
    confirmAction({
      title: t('careLinks.consent.title', { name }),
      details: <ConsentDetails verifiedEmail={member.inviteEmail} />,
      confirmLabel: t('careLinks.consent.confirm'),
      cancelLabel: t('common.notNow'),
      onConfirm: () => setConsent(true),
    });
  }

  function formatStatus(): string {
    if (isPending) return t('careLinks.consent.saving');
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
        isDisabled={isPending}
        onChange={(isOn) => (isOn ? confirmGrant() : setConsent(false))}
      />
      {errorMessage !== null && (
        <View style={styles.error}>
          <Banner
            tone="danger"
            icon="alert-circle"
            message={errorMessage}
            action={{ label: t('common.retry'), onPress: () => setConsent(!member.reportConsent) }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.gap },
});
