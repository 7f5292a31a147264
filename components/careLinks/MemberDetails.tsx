import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { ListItem } from '@/components/ui/ListItem';
import { ThemedText } from '@/components/ui/ThemedText';
import { formatClinicianRole } from '@/lib/careLinks/clinicianText';
import type { ActiveMember } from '@/lib/careLinks/useCareTeam';
import { SPACING } from '@/lib/theme/tokens';
import { ConsentToggle } from './ConsentToggle';
import { MemberActions } from './MemberActions';

export function MemberDetails({ member }: { member: ActiveMember }): ReactNode {
  const { t } = useTranslation();
  const { clinician } = member;
  return (
    <>
      <Card>
        <View style={styles.identity}>
          <Avatar name={clinician.displayName} size={88} />
          <View>
            <ThemedText role="heading" variant="title" align="center">
              {clinician.displayName}
            </ThemedText>
            <ThemedText color="textSecondary" align="center">
              {formatClinicianRole(clinician, t)}
            </ThemedText>
          </View>
          <Badge label={t('careLinks.member.status')} tone="success" icon="checkmark-circle" />
        </View>
        <MemberActions member={member} />
      </Card>
      <ListCard>
        <ConsentToggle member={member} />
        <ListItem title={t('careLinks.member.email')} subtitle={member.inviteEmail} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.sm },
});
