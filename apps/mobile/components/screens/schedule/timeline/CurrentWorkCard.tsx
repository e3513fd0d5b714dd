import type { ScheduledProcess } from '@chagok/contract';
import { currentWork, daysBetween, isOverdue, tasksByDate } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { dotted } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/lib/i18n/useFormat';
import { correctDate, saveDetails } from '@/lib/schedule/scheduleActions';
import { waitText } from '@/lib/schedule/wording';
import { CatchUpButton } from '../../process/CatchUpButton';
import type { TabProps } from '../tabProps';

type Props = Omit<TabProps, 'onPin'>;

// With more than this due, the rows below say the rest.
const MOST_SHOWN = 2;

function CurrentProcess({
  process,
  view,
  today,
  onOpen,
}: Props & { process: ScheduledProcess }): ReactNode {
  const { t, text, range, processName } = useFormat();
  const { id, status, start, end } = process;
  const planId = view.plan.id;
  const overdue = isOverdue(process, today);
  const due = status === 'doing' || start <= today;
  const tasks = tasksByDate(process, view.calendar).get(today)?.map(text) ?? [];
  const nextStatus = status === 'todo' ? 'doing' : 'done';

  // Most overdue work went to plan, and was only never ticked off.
  const plannedStatus = end < today ? 'done' : 'doing';

  const recordToday = async (): Promise<void> => {
    if (!(await saveDetails(planId, id, { status: nextStatus }))) return;
    await correctDate(planId, id, nextStatus, today);
  };

  return (
    <View style={layout.card}>
      <Touchable onPress={() => onOpen(id)} style={layout.tight}>
        <Text variant="label" ink={overdue ? 'bad' : due ? 'link' : 'secondary'}>
          {due
            ? t(overdue ? 'schedule.overdue' : 'common.today')
            : t('schedule.now.next', { count: daysBetween(today, start) })}
        </Text>
        <Text variant="rowTitle">{dotted(processName(process), range(start, end))}</Text>
        {tasks.length > 0 ? (
          <Text variant="detail" ink="secondary">
            {dotted(...tasks)}
          </Text>
        ) : null}
      </Touchable>
      {due ? (
        <View style={layout.wrap}>
          <Button
            kind="outlined"
            label={t(`schedule.now.${nextStatus}`)}
            style={layout.grow}
            onPress={() => void recordToday()}
          />
          <CatchUpButton process={process} view={view} today={today} />
          {overdue ? (
            <Button
              kind="outlined"
              label={t(`schedule.now.asPlanned.${plannedStatus}`)}
              style={layout.grow}
              onPress={() => void saveDetails(planId, id, { status: plannedStatus })}
            />
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

/** What is on today or next, with the one step that records a real start or finish. */
export function CurrentWorkCard(props: Props): ReactNode {
  const format = useFormat();
  const { today } = props;
  const { processes } = props.view.schedule;
  const current = currentWork(processes, today);
  const drying = processes.filter(
    ({ status, end, waitUntil }) => status === 'done' && end <= today && today < waitUntil,
  );
  return (
    <>
      {drying.map((process) => (
        <Banner key={process.id} icon="hourglass-outline" text={waitText(process, format)} />
      ))}
      {current.length === 0 ? <Banner tone="good" text={format.t('schedule.now.allDone')} /> : null}
      {current.slice(0, MOST_SHOWN).map((process) => (
        <CurrentProcess key={process.id} process={process} {...props} />
      ))}
    </>
  );
}
