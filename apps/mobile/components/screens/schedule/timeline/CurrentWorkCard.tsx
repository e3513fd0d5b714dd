import type { ScheduledProcess } from '@chagok/contract';
import { currentWork, daysBetween, isCure, isOverdue } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import { riskReason } from '@/lib/schedule/wording';
import { CatchUpButton } from '../CatchUpButton';
import type { TabProps } from '../tabProps';
import { useReport } from '../useReport';

type Props = Omit<TabProps, 'onPin'>;

// With more crews than this on one day, the rows below say the rest.
const MOST_SHOWN = 3;

function CurrentProcess({
  process,
  view,
  onOpen,
}: Props & { process: ScheduledProcess }): ReactNode {
  const { today } = view;
  const format = useFormat();
  const { t, range, processName } = format;
  const { id, status, start, end } = process;
  const overdue = isOverdue(process, today);
  const due = status === 'doing' || start <= today;
  const daysAhead = daysBetween(today, start);
  const { report, question } = useReport(process, view);

  // This card is where a crew is waved in, so it has to say if the floor is still wet.
  const risk = view.risks.find((it) => it.process === process && isCure(it));

  // Most overdue work went to plan, and was only never ticked off.
  const plannedStatus = end < today ? 'done' : 'doing';

  const todayButton = (
    <Button
      kind="outlined"
      label={t(status === 'todo' ? 'schedule.now.doing' : 'schedule.now.done')}
      style={overdue && layout.grow}
      onPress={() => report({ type: status === 'todo' ? 'startedToday' : 'finishedToday' })}
    />
  );

  return (
    <View style={layout.tight}>
      <View style={layout.wrap}>
        <Touchable onPress={() => onOpen(id)} style={styles.job}>
          <Text variant="rowTitle">
            <Text variant="rowTitle" ink={overdue ? 'bad' : due ? 'link' : 'secondary'}>
              {due
                ? t(overdue ? 'schedule.overdue' : 'common.today')
                : t(daysAhead === 1 ? 'schedule.now.tomorrow' : 'schedule.now.next', {
                    count: daysAhead,
                  })}
            </Text>
            {` · ${processName(process)}`}
          </Text>
          <Text variant="detail">{range(start, end)}</Text>
        </Touchable>
        {due && !overdue ? todayButton : null}
      </View>
      {risk ? (
        <Text variant="detail" ink="caution">
          {riskReason(risk, format)}
        </Text>
      ) : null}
      {overdue ? (
        <View style={layout.wrap}>
          {todayButton}
          <CatchUpButton process={process} view={view} />
          <Button
            kind="outlined"
            label={t(`schedule.now.asPlanned.${plannedStatus}`)}
            style={layout.grow}
            onPress={() => report({ type: 'asPlanned', status: plannedStatus })}
          />
        </View>
      ) : null}
      {question}
    </View>
  );
}

/** What is on today or next, with the one step that records a real start or finish. */
export function CurrentWorkCard(props: Props): ReactNode {
  const { t } = useFormat();
  const { schedule, today } = props.view;
  const current = currentWork(schedule.processes, today);
  const [first] = current;
  if (!first) return <Banner tone="good" text={t('schedule.now.allDone')} />;
  // One question at a time: work that follows the first is asked about once that is answered.
  const onSite = current.filter(
    (it) => it === first || it.status === 'doing' || (it.start <= first.end && it.start <= today),
  );
  const asked = onSite.find((it) => isOverdue(it, today));
  const shown = onSite.filter((it) => it === asked || !isOverdue(it, today));
  return (
    <View style={[layout.card, styles.card]}>
      {shown.slice(0, MOST_SHOWN).map((process) => (
        <CurrentProcess key={process.id} process={process} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm },
  // In less room than this, its button goes beneath it.
  job: { flexGrow: 1, flexBasis: 150, justifyContent: 'center' },
});
