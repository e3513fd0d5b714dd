import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { dotted } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { withEngine } from '@/lib/sync/activeEngine';
import type { QueuedWrite } from '@/lib/store/queuedWrite';
import { describeData, describeReason } from '@/lib/sync/describeWrite';

interface Props {
  queued: QueuedWrite;
  dependentCount: number;
  onDiscard: () => void;
}

/** Its data can be selected, to be copied into a new edit. */
export function RejectedEdit({ queued, dependentCount, onDiscard }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { id, write, about, rejection, queuedAt } = queued;
  const title = t(`sync.write.${write.type}`);
  const lines = describeData(write, format);

  return (
    <View role="group" aria-label={title} style={layout.card}>
      <View style={layout.tight}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="detail" ink="secondary">
          {dotted(
            about.planName,
            about.process && format.processName(about.process),
            format.instant(queuedAt),
          )}
        </Text>
      </View>
      {rejection ? <Text ink="caution">{describeReason(rejection, format)}</Text> : null}
      {lines.length > 0 ? (
        <Text selectable variant="detail">
          {lines.join('\n')}
        </Text>
      ) : null}
      {dependentCount > 0 ? (
        <Text variant="detail" ink="secondary">
          {t('sync.dependents', { count: dependentCount })}
        </Text>
      ) : null}
      <View style={layout.row}>
        <Button kind="danger" label={t('common.discard')} onPress={onDiscard} style={layout.fill} />
        <Button
          kind="outlined"
          label={t('common.retry')}
          onPress={() => void withEngine((engine) => engine.retry(id))}
          style={layout.fill}
        />
      </View>
    </View>
  );
}
