import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { PlanIdContext } from '@/lib/plan/usePlanData';
import { planDataOf } from '@/lib/store/accountData';
import { useAccount } from '@/lib/store/useAccount';
import { useFirstLoad } from '@/lib/sync/useDeviceState';

/** Gives a plan's screens their plan, and stands in for them when it is not there. */
export function PlanGate(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const exists = useAccount((account) => planDataOf(account, id) !== undefined);
  const firstLoad = useFirstLoad();

  if (!exists) {
    return (
      <Screen title={t('common.appName')} back="/">
        <EmptyState title={t(firstLoad === 'done' ? 'plans.gone' : `plans.${firstLoad}`)}>
          <Button
            kind="outlined"
            label={t('plans.showAll')}
            onPress={() => router.dismissTo('/')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <PlanIdContext value={id}>
      <Stack screenOptions={{ headerShown: false }} />
    </PlanIdContext>
  );
}
