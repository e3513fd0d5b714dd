import { hasDetails } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useFormat } from '@/lib/i18n/useFormat';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

export function UndoButtons({
  view: { plan, draft, schedule },
}: {
  view: ScheduleView;
}): ReactNode {
  const { t, processName } = useFormat();
  const [confirming, setConfirming] = useState(false);
  // Undoing a pick unticks it, and prices may have been entered since.
  const removed = draft.undo.at(-1)?.removed ?? [];
  const names = schedule.processes
    .filter((process) => removed.includes(process.id) && hasDetails(process))
    .map(processName)
    .join(', ');
  const undo = (): void => {
    setConfirming(false);
    void stepSchedule(plan.id, 'undo');
  };

  return (
    <>
      <IconButton
        rapid
        outlined
        icon="arrow-undo-outline"
        label={t('schedule.undo')}
        disabled={draft.undo.length === 0}
        onPress={() => (names ? setConfirming(true) : undo())}
      />
      <IconButton
        rapid
        outlined
        icon="arrow-redo-outline"
        label={t('schedule.redo')}
        disabled={draft.redo.length === 0}
        onPress={() => void stepSchedule(plan.id, 'redo')}
      />
      {confirming ? (
        <ConfirmSheet
          title={t('schedule.undoPick.title')}
          message={t('schedule.undoPick.message', { names })}
          confirmLabel={t('schedule.undo')}
          onConfirm={undo}
          onClose={() => setConfirming(false)}
        />
      ) : null}
    </>
  );
}
