import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListItem } from '@/components/ui/ListItem';
import { formatClinicianRole } from '@/lib/careLinks/clinicianText';
import type { ActiveMember } from '@/lib/careLinks/useCareTeam';
import { SPACING } from '@/lib/theme/tokens';
import { ConsentToggle } from './ConsentToggle';
import { MemberActions } from './MemberActions';

export function MemberCard({ member }: { member: ActiveMember }): ReactNode {
  const { t } = useTranslation();
  const { clinician } = member;
  return (
    <Card style={styles.card}>
      <ListItem
        leading={<Avatar name={clinician.displayName} />}
        title={clinician.displayName}
        subtitle={formatClinicianRole(clinician, t)}
        onPress={() => router.push(`/care-team/${member.id}`)}
      />
      <Divider />
      <ConsentToggle member={member} />
      <MemberActions member={member} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: 0 },
});
