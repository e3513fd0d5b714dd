import { hasDetails } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { keptRecords } from '@/lib/costs/keptRecords';
import { useJobAccounts } from '@/lib/costs/useJobAccounts';
import { useFormat } from '@/lib/i18n/useFormat';
import { discardDraft } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

interface Props {
  view: ScheduleView;
  onClose: () => void;
}

/** Says what goes with the processes that the draft added, and what they leave behind. */
export function DiscardSheet({ view, onClose }: Props): ReactNode {
  const format = useFormat();
  const { t, processName } = format;
  const accounts = useJobAccounts();
  const added = view.draft.change?.added ?? [];
  const names = added.filter(hasDetails).map(processName).join(', ');
  const sentences = [
    names ? t('schedule.discard.withDetails', { names }) : t('schedule.discard.message'),
    ...added.map(({ id }) =>
      keptRecords(
        accounts.find((it) => it.processId === id),
        format,
      ),
    ),
  ];
  return (
    <ConfirmSheet
      title={t('schedule.discard.title')}
      message={sentences.filter(Boolean).join('\n')}
      confirmLabel={t('common.discard')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        void discardDraft(view.plan.id);
      }}
    />
  );
}
