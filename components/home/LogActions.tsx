import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';

export function LogActions(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.wrappingRow}>
      <Button isInRow label={t('common.add')} icon="add" onPress={() => router.push('/entries/new')} />
      <Button
        isInRow
        variant="tonal"
        label={t('voice.speak')}
        icon="mic"
        onPress={() => router.navigate('/voice')}
      />
    </View>
  );
}
