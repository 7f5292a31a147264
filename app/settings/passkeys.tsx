import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasskeyItem } from '@/components/passkeys/PasskeyItem';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListCard } from '@/components/ui/ListCard';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { ThemedText } from '@/components/ui/ThemedText';
import { useNow } from '@/lib/format/useNow';
import { usePasskeys, useRegisterPasskey } from '@/lib/passkeys/usePasskeys';
import { useDeviceServices } from '@/lib/runtime/appRuntime';

export default function PasskeysRoute(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const isSupported = useDeviceServices().passkeys.isSupported();
  const passkeysQuery = usePasskeys();
  const registerMutation = useRegisterPasskey();

  const addAction = isSupported ? (
    <Button
      label={t('passkeys.add')}
      icon="add"
      isLoading={registerMutation.isPending}
      onPress={registerMutation.mutate}
    />
  ) : (
    <Banner icon="information-circle" message={t('passkeys.unsupported')} />
  );

  return (
    <Screen title={t('passkeys.title')} onRefresh={passkeysQuery.refetch}>
      <QueryContent query={passkeysQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState
              icon="finger-print"
              title={t('passkeys.emptyTitle')}
              message={t('passkeys.explanation')}
            >
              {addAction}
            </EmptyState>
          ) : (
            <>
              <ThemedText color="textSecondary">{t('passkeys.explanation')}</ThemedText>
              <ListCard>
                {passkeys.map((passkey) => (
                  <PasskeyItem key={passkey.id} passkey={passkey} nowMs={nowMs} />
                ))}
              </ListCard>
              {addAction}
            </>
          )
        }
      </QueryContent>
      <Footnote icon="mail-outline" text={t('passkeys.codeStillWorks')} />
    </Screen>
  );
}
