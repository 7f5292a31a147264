import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { REACTION_KINDS } from '@/domain/community';

const CARD_COUNT = 3;

export function PostSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={layoutStyles.column}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={layoutStyles.row}>
            <SkeletonBlock width={44} height={44} />
            <SkeletonBlock width="45%" height={16} />
          </View>
          <SkeletonBlock width="100%" height={14} />
          <SkeletonBlock width="70%" height={14} />
          <View style={layoutStyles.row}>
            {REACTION_KINDS.map((kind) => (
              <SkeletonBlock key={kind} width={56} height={32} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}
