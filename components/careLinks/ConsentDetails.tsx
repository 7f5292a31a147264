import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListItem } from '@/components/ui/ListItem';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedText } from '@/components/ui/ThemedText';

const SHARED_CATEGORIES = ['entries', 'report', 'carePlan', 'moodCounts'] as const;
const PRIVATE_CATEGORIES = ['moodNotes', 'aiChat'] as const;

function CategoryRow({ label, isShared }: { label: string; isShared: boolean }): ReactNode {
  return (
    <View style={layoutStyles.row}>
      <Icon
        name={isShared ? 'checkmark-circle' : 'lock-closed'}
        color={isShared ? 'primary' : 'textSecondary'}
      />
      <ThemedText style={layoutStyles.fill}>{label}</ThemedText>
    </View>
  );
}

/** What report consent covers, and who receives it. */
export function ConsentDetails({ verifiedEmail }: { verifiedEmail: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListItem icon="shield-checkmark" title={verifiedEmail} subtitle={t('careLinks.consent.identity')} />
      <SectionHeader title={t('careLinks.consent.sharedTitle')} />
      {SHARED_CATEGORIES.map((category) => (
        <CategoryRow key={category} label={t(`careLinks.consent.categories.${category}`)} isShared />
      ))}
      <SectionHeader title={t('careLinks.consent.privateTitle')} />
      {PRIVATE_CATEGORIES.map((category) => (
        <CategoryRow key={category} label={t(`careLinks.consent.categories.${category}`)} isShared={false} />
      ))}
      <ThemedText variant="caption">{t('careLinks.consent.revokeHint')}</ThemedText>
    </>
  );
}
