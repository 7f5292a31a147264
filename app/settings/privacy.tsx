import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/ui/Footnote';
import { IconCard } from '@/components/ui/IconCard';
import { Illustration } from '@/components/ui/Illustration';
import { Screen } from '@/components/ui/Screen';
import { ThemedText } from '@/components/ui/ThemedText';
import { useDeviceServices } from '@/lib/runtime/appRuntime';

/** The notice summarizes docs/privacy.md, and the two must change together. */
const TOPICS = [
  { name: 'server', icon: 'server' },
  { name: 'phone', icon: 'phone-portrait' },
  { name: 'careTeam', icon: 'people' },
  { name: 'messages', icon: 'videocam' },
  { name: 'ai', icon: 'mic' },
  { name: 'community', icon: 'chatbubbles' },
  { name: 'choices', icon: 'options' },
] as const;

export default function PrivacyNoticeRoute(): ReactNode {
  const { t } = useTranslation();
  const { apiUrl } = useDeviceServices();
  return (
    <Screen title={t('privacyNotice.title')}>
      <Illustration icon="shield-checkmark-outline" />
      <ThemedText role="heading" variant="title" align="center">
        {t('privacyNotice.heading')}
      </ThemedText>
      <ThemedText color="textSecondary" align="center">
        {t('privacyNotice.introduction')}
      </ThemedText>
      {TOPICS.map(({ name, icon }) => (
        <IconCard
          key={name}
          icon={icon}
          title={t(`privacyNotice.topics.${name}.title`)}
          message={t(`privacyNotice.topics.${name}.message`)}
        />
      ))}
      <Footnote
        icon="business-outline"
        text={t('privacyNotice.operator', { host: new URL(apiUrl).hostname })}
      />
    </Screen>
  );
}
