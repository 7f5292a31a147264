import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { PersonRow } from '@/components/ui/PersonRow';
import type { Post } from '@/lib/api/generated';
import { formatPostCaption } from '@/lib/community/postText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useNow } from '@/lib/format/useNow';
import { SPACING } from '@/lib/theme/tokens';

export function PostHeader({ post, action }: { post: Post; action: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow();
  const { alias, selfDeclaredSpecialty } = post.author;

  return (
    <View style={styles.header}>
      <View style={[layoutStyles.row, styles.author]}>
        <View accessible style={layoutStyles.fill}>
          <PersonRow name={alias} subtitle={formatPostCaption(post, nowMs, formatter, t)} />
        </View>
        {action}
      </View>
      {selfDeclaredSpecialty && (
        <Badge
          tone="primary"
          icon="medkit-outline"
          label={t('community.selfDeclared', {
            specialty:
              selfDeclaredSpecialty === 'other'
                ? t('community.clinician')
                : t(`profile.specialties.${selfDeclaredSpecialty}`),
          })}
        />
      )}
      {post.hidden && <Badge tone="warning" icon="eye-off" label={t('moderation.hiddenBadge')} />}
      {post.isReportedByViewer && <Badge icon="flag" label={t('moderation.reportedBadge')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', gap: SPACING.sm },
  // The negative margin aligns the icon of `action`, not its touch area, with the card's padding.
  author: { alignSelf: 'stretch', marginRight: -SPACING.gap },
});
