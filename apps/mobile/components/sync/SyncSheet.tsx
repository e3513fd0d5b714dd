import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { syncNow, withEngine } from '@/lib/sync/activeEngine';
import type { QueuedWrite } from '@/lib/store/queuedWrite';
import { dependentsOf } from '@/lib/sync/rules/dependencies';
import { useDeviceState } from '@/lib/sync/useDeviceState';
import { RejectedEdit } from './RejectedEdit';
import { type SyncCondition, useSyncSummary } from './useSyncSummary';

interface Props {
  condition: SyncCondition | null;
  rejected: readonly QueuedWrite[];
  onClose: () => void;
}

export function SyncSheet({ condition, rejected, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const queue = useDeviceState((state) => state.queue);
  const summary = useSyncSummary(condition);
  const [isSyncing, setSyncing] = useState(false);
  const [doomed, setDoomed] = useState<readonly QueuedWrite[]>([]);
  const lostCount = new Set(doomed.flatMap((it) => [it, ...dependentsOf(queue, it)])).size;
  // A write that is being retried is waiting again, and all is not yet well.
  const state = condition ?? (summary ? 'sending' : 'upToDate');

  const sync = async (): Promise<void> => {
    setSyncing(true);
    await syncNow();
    setSyncing(false);
  };
  const discard = (): Promise<boolean> => {
    setDoomed([]);
    return withEngine(async (engine) => {
      for (const { id } of doomed) await engine.discard(id);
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
      title={
        rejected.length > 0 ? t('sync.attention', { count: rejected.length }) : t('sync.title')
      }
      onClose={onClose}
      scroll={false}
      footer={
        <>
          {rejected.length > 1 ? (
            <Button
              kind="danger"
              label={t('sync.discardAll')}
              onPress={() => setDoomed(rejected)}
            />
          ) : null}
          {condition ? <Button label={t('sync.syncNow')} busy={isSyncing} onPress={sync} /> : null}
          <Button kind="outlined" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <FlatList
        data={rejected}
        keyExtractor={({ id }) => id}
        contentContainerStyle={layout.stack}
        ListHeaderComponent={condition || rejected.length === 0 ? status : null}
        renderItem={({ item }) => (
          <RejectedEdit
            queued={item}
            dependentCount={dependentsOf(queue, item).length}
            onDiscard={() => setDoomed([item])}
          />
        )}
      />
      {doomed.length > 0 ? (
        <ConfirmSheet
          title={t('sync.confirm.title')}
          message={t('sync.confirm.message', { count: lostCount })}
          confirmLabel={t('common.discard')}
          onConfirm={discard}
          onClose={() => setDoomed([])}
        />
      ) : null}
    </Sheet>
  );
}
