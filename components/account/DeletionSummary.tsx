import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/ui/Footnote';
import { ListItem } from '@/components/ui/ListItem';
import { ListSection } from '@/components/ui/ListSection';
import type { UserRole } from '@/domain/profile';

const CATEGORY_ICONS = {
  health: 'water',
  careTeam: 'people',
  patients: 'people',
  schedule: 'calendar',
  community: 'chatbubbles',
  profile: 'person',
} as const;

const CATEGORIES_BY_ROLE: Record<UserRole, (keyof typeof CATEGORY_ICONS)[]> = {
  patient: ['health', 'careTeam', 'community', 'profile'],
  clinician: ['patients', 'schedule', 'community', 'profile'],
};

export function DeletionSummary({ userRole }: { userRole: UserRole }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListSection title={t('account.deletion.summary')}>
        {CATEGORIES_BY_ROLE[userRole].map((category) => (
          <ListItem
            key={category}
            icon={CATEGORY_ICONS[category]}
            color="textSecondary"
            title={t(`account.deletion.categories.${category}.title`)}
            subtitle={t(`account.deletion.categories.${category}.description`)}
          />
        ))}
      </ListSection>
      {userRole === 'clinician' && (
        <Footnote icon="information-circle-outline" text={t('account.deletion.retainedLogs')} />
      )}
    </>
  );
}
