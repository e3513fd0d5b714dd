import { LIMITS } from '@chagok/contract';
import { catalogueEntry, type Wait } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { layout } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useJobAccounts } from '@/lib/costs/useJobAccounts';
import { showToast } from '@/lib/feedback/toast';
import { HoldScreenContext } from '@/lib/forms/useAutoSave';
import { useHolds } from '@/lib/forms/useHolds';
import { useFormat } from '@/lib/i18n/useFormat';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import { waitLength, waitText } from '@/lib/schedule/wording';
import { FloorFirstSwitch } from '../schedule/arrangement/FloorFirstSwitch';
import { DaysField } from './DaysField';
import type { ProcessProps } from './processProps';
import { isWorthAsking, RemoveProcessSheet } from './RemoveProcessSheet';

const COUNTINGS = ['calendar', 'work'] as const;

function WaitControls({ process, view }: ProcessProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { id, waitDays, waitIsCalendar } = process;
  const typical = catalogueEntry(process.code);
  const setWait = (wait: Partial<Wait> | null): Promise<boolean> =>
    stepSchedule(view.plan.id, [{ type: 'wait', id, wait }]);
  return (
    <View style={layout.stack}>
      <DaysField
        label={t('process.wait.days')}
        hint={waitDays > 0 ? waitText(process, format) : t('process.wait.none')}
        days={waitDays}
        min={0}
        max={LIMITS.waitDays}
        onChange={(days) => setWait({ waitDays: days })}
      />
      {process.waitEdited && typical ? (
        <Button
          kind="text"
          label={t('process.wait.typical', { length: waitLength(typical, format) })}
          onPress={() => void setWait(null)}
        />
      ) : null}
      {waitDays > 0 ? (
        <ChoiceField
          label={t('process.wait.counting')}
          options={COUNTINGS}
          labelOf={(counting) => t(`process.wait.${counting}`)}
          value={waitIsCalendar ? 'calendar' : 'work'}
          onChange={(counting) => void setWait({ waitIsCalendar: counting === 'calendar' })}
        />
      ) : null}
    </View>
  );
}

function OrderControls({ process, view }: ProcessProps): ReactNode {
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

interface Props extends ProcessProps {
  onClose: () => void;
  onRemoving: () => void;
}

/** The rarer controls of a process. */
export function OrderAndWaitSheet({ onClose, onRemoving, ...props }: Props): ReactNode {
  const { t } = useFormat();
  const { process, view } = props;
  const accounts = useJobAccounts();
  const [confirming, setConfirming] = useState(false);
  const { hold, isHeld } = useHolds();
  const close = (): void => {
    if (isHeld) showToast(t('process.wait.notChanged', { max: LIMITS.waitDays }), 'failed');
    onClose();
  };
  const remove = (): void => {
    onClose();
    onRemoving();
    void stepSchedule(view.plan.id, [{ type: 'remove', id: process.id }]);
  };
  return (
    <Sheet
      title={t('process.adjust')}
      onClose={close}
      footer={
        <>
          <Button label={t('common.done')} onPress={close} />
          <Button
            kind="danger"
            label={t('process.remove.open')}
            onPress={() => (isWorthAsking(process, accounts) ? setConfirming(true) : remove())}
          />
        </>
      }
    >
      <HoldScreenContext value={hold}>
        <WaitControls {...props} />
      </HoldScreenContext>
      <OrderControls {...props} />
      {confirming ? (
        <RemoveProcessSheet
          process={process}
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      ) : null}
    </Sheet>
  );
}
