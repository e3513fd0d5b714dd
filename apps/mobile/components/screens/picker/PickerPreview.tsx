import { firstDayOnSite, type Schedule, spanOf } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';

/** What the ticks so far would give. */
export function PickerPreview({ schedule: { processes } }: { schedule: Schedule }): ReactNode {
  const { t, date } = useFormat();
  const span = spanOf(processes);
  const onSite = firstDayOnSite(processes);
  return (
    <View role="status">
      <Text variant="strong" ink={span ? 'text' : 'caution'}>
        {span
          ? dotted(
              t('common.processes', { count: processes.length }),
              t('picker.finish', { date: date(span.end) }),
            )
          : t('picker.none')}
      </Text>
      {onSite ? (
        <Text variant="detail" ink="secondary">
          {t('schedule.onSite', { date: date(onSite) })}
        </Text>
      ) : null}
    </View>
  );
}
