import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ModerationHistory } from '@/components/moderation/ModerationHistory';
import { ModerationQueue } from '@/components/moderation/ModerationQueue';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useUser } from '@/lib/session/useSession';
import { SPACING } from '@/lib/theme/tokens';

const SECTIONS = ['pending', 'hidden', 'history'] as const;

export default function ModerationRoute(): ReactNode {
  const { t } = useTranslation();
  const { isModerator } = useUser();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('pending');
  if (!isModerator) return <Redirect href="/community" />;

  return (
    <Screen layout="fixed" title={t('moderation.title')}>
      <View style={styles.sections}>
        <SegmentedControl
          label={t('moderation.title')}
          options={SECTIONS}
          getOptionLabel={(option) => t(`moderation.sections.${option}.title`)}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === 'history' ? <ModerationHistory /> : <ModerationQueue key={section} state={section} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.gap },
});
