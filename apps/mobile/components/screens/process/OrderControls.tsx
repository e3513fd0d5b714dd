import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import { FloorFirstSwitch } from '../schedule/arrangement/FloorFirstSwitch';
import type { ProcessProps } from './processProps';

export function OrderControls({ process, view }: ProcessProps): ReactNode {
  const { t, processName, range } = useFormat();
  const { processes } = view.schedule;
  const index = processes.indexOf(process);
  const moveButton = (by: -1 | 1): ReactNode => {
    const neighbour = processes[index + by];
    return neighbour ? (
      <Button
        kind="outlined"
        icon={by < 0 ? 'arrow-up' : 'arrow-down'}
        label={t(by < 0 ? 'process.order.earlier' : 'process.order.later', {
          name: processName(neighbour),
        })}
        onPress={() => void stepSchedule(view.plan.id, [{ type: 'move', id: process.id, by }])}
      />
    ) : null;
  };
  return (
    <Section title={t('process.order.title')}>
      <Text role="status">
        {t('process.order.place', {
          place: index + 1,
          total: processes.length,
          dates: range(process.start, process.end),
        })}
      </Text>
      {moveButton(-1)}
      {moveButton(1)}
      <FloorFirstSwitch view={view} processId={process.id} />
    </Section>
  );
}
