import { floorOrder } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

/** With `processId`, it shows only for the floor and the wallpaper themselves. */
export function FloorFirstSwitch({
  view,
  processId,
}: {
  view: ScheduleView;
  processId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const order = floorOrder(view.schedule);
  if (!order || (processId && !order.ids.includes(processId))) return null;
  const switchesPlan = !order.isFloorFirst && view.schedule.arrangement === 'inOrder';
  return (
    <SwitchRow
      title={t('site.arrangement.floorFirst')}
      detail={switchesPlan ? t('site.arrangement.floorFirstHint') : undefined}
      isOn={order.isFloorFirst}
      onToggle={() => void stepSchedule(view.plan.id, order.edits)}
    />
  );
}
