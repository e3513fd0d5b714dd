import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { syncNow, withEngine } from '@/lib/sync/activeEngine';
import { type Review, reviewsOf } from '@/lib/sync/rules/reviews';
import { useDeviceState } from '@/lib/sync/useDeviceState';
import { ReviewCard } from './ReviewCard';
import { type SyncCondition, useSyncSummary } from './useSyncSummary';

interface Props {
  condition: SyncCondition | null;
  onClose: () => void;
}

export function SyncSheet({ condition, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const reviews = reviewsOf(useDeviceState((state) => state));
  const summary = useSyncSummary(condition);
  const [isSyncing, setSyncing] = useState(false);
  const [discarding, setDiscarding] = useState<readonly Review[]>([]);
  // A write that is being retried is waiting again, and all is not yet well.
  const state = condition ?? (summary ? 'sending' : 'upToDate');

  const sync = async (): Promise<void> => {
    setSyncing(true);
    await syncNow();
    setSyncing(false);
  };
  const discard = (): Promise<boolean> => {
    setDiscarding([]);
    return withEngine(async (engine) => {
      for (const { id } of discarding) await engine.discard(id);
    });
  };

  const status = (
    <View style={layout.tight}>
      <Text variant="rowTitle">{summary || t('sync.state.upToDate')}</Text>
      <Text ink="secondary">{t(`sync.explanation.${state}`)}</Text>
    </View>
  );
  return (
    <Sheet
      title={reviews.length > 0 ? t('sync.attention', { count: reviews.length }) : t('sync.title')}
      onClose={onClose}
      scroll={false}
      footer={
        <>
          {reviews.length > 1 ? (
            <Button
              kind="danger"
              label={t('sync.discardAll')}
              onPress={() => setDiscarding(reviews)}
            />
          ) : null}
          {condition ? <Button label={t('sync.syncNow')} busy={isSyncing} onPress={sync} /> : null}
          <Button kind="outlined" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <FlatList
        data={reviews}
        keyExtractor={({ id }) => id}
        contentContainerStyle={layout.stack}
        ListHeaderComponent={condition || reviews.length === 0 ? status : null}
        renderItem={({ item }) => (
          <ReviewCard review={item} onDiscard={() => setDiscarding([item])} />
        )}
      />
      {discarding.length > 0 ? (
        <ConfirmSheet
          title={t('sync.confirm.title')}
          message={t(
            discarding.every(({ standing }) => standing)
              ? 'sync.confirm.replaced'
              : 'sync.confirm.message',
          )}
          confirmLabel={t('common.discard')}
          onConfirm={discard}
          onClose={() => setDiscarding([])}
        />
      ) : null}
    </Sheet>
  );
}
