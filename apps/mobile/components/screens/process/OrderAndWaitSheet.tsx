import { LIMITS } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useJobAccounts } from '@/lib/costs/useJobAccounts';
import { showToast } from '@/lib/feedback/toast';
import { HoldScreenContext } from '@/lib/forms/useAutoSave';
import { useHolds } from '@/lib/forms/useHolds';
import { useFormat } from '@/lib/i18n/useFormat';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ProcessProps } from './processProps';
import { isWorthAsking, RemoveProcessSheet } from './RemoveProcessSheet';
import { OrderControls } from './OrderControls';
import { WaitControls } from './WaitControls';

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
