import { LIMITS } from '@chagok/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useScreenAccount } from '@/lib/store/useScreenAccount';
import { syncNow } from '@/lib/sync/activeEngine';
import { useFirstLoad } from '@/lib/sync/useDeviceState';
import { PlanCard } from './PlanCard';

function NoPlans(): ReactNode {
  const { t } = useTranslation();
  const firstLoad = useFirstLoad();
  if (firstLoad === 'loading') return <EmptyState title={t('plans.loading')} />;
  if (firstLoad === 'done')
    return <EmptyState title={t('plans.empty')} hint={t('plans.emptyHint')} />;
  return (
    <Banner tone="bad" text={t('plans.failed')}>
      <Button kind="outlined" label={t('common.retry')} onPress={() => void syncNow()} />
    </Banner>
  );
}

export function PlanListScreen(): ReactNode {
  const { t } = useTranslation();
  const plans = useScreenAccount((data) => data.plans);
  const atLimit = plans.length >= LIMITS.plans;
  return (
    <Screen
      scroll={false}
      title={t('common.appName')}
      actions={
        <IconButton
          outlined
          icon="settings-outline"
          label={t('plans.settings')}
          onPress={() => router.push('/settings')}
        />
      }
      footer={
        <>
          {atLimit ? (
            <Text variant="detail" ink="caution">
              {t('plans.limit')}
            </Text>
          ) : null}
          <Button
            icon="add"
            label={t('plans.create')}
            disabled={atLimit}
            onPress={() => router.push('/plan/new')}
          />
        </>
      }
    >
      <ScrollView contentContainerStyle={layout.page} refreshControl={<SyncRefreshControl />}>
        {plans.length === 0 ? <NoPlans /> : null}
        {plans.map((data) => (
          <PlanCard key={data.plan.id} data={data} />
        ))}
        {atLimit ? (
          <Button
            kind="outlined"
            icon="git-compare-outline"
            label={t('options.compare')}
            onPress={() => router.push('/compare')}
          />
        ) : null}
      </ScrollView>
    </Screen>
  );
}
