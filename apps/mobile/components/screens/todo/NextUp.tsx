import { deadlinesOf, isOpenOn, type Todo, type Urgency, urgencyOf } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { type Ink, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { View } from '@/components/ui/View';
import { space } from '@/constants/theme';
import { crewsOf } from '@/lib/crews/crewsOf';
import { leftToTell } from '@/lib/crews/leftToTell';
import { dotted } from '@/lib/i18n/dotted';
import type { Format } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanPart } from '@/lib/plan/usePlanData';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { plannedOn } from '@/lib/todo/plannedOn';
import { todoDay, todoTitle } from '@/lib/todo/todoText';
import { TellCrewsSheet } from '../crews/TellCrewsSheet';
import { TodoSheet } from './TodoSheet';

const INKS = { late: 'bad', now: 'link', today: 'link', soon: 'text', later: 'secondary' } as const;

function whenText(todo: Todo, urgency: Urgency, format: Format): string {
  if (urgency === 'soon') return todoDay(todo, format);
  return format.t(urgency === 'later' ? 'todo.next' : `todo.urgency.${urgency}`);
}

interface LineProps {
  icon: IconName;
  ink: Ink;
  lead: string;
  text?: string;
  more?: string;
  label?: string;
  onPress: () => void;
}

function Line({ icon, ink, lead, text, more, label, onPress }: LineProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[layout.row, styles.line]}>
      <Icon name={icon} size={18} ink={ink} />
      <Text numberOfLines={2} style={layout.fill}>
        <Text variant="strong" ink={ink}>
          {lead}
        </Text>
        {text ? ` · ${text}` : null}
      </Text>
      {more ? (
        <Text variant="label" ink="secondary">
          {more}
        </Text>
      ) : null}
      <Icon name="chevron-forward" size={16} ink="secondary" />
    </Touchable>
  );
}

/** At most two rows, however much is due: the crews left to tell, and the nearest deadline. */
export function NextUp({ view }: { view: ScheduleView }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { plan, schedule, calendar, today } = view;
  const processes = usePlanPart((data) => data.processes);
  const calls = usePlanPart((data) => data.calls);
  const ticks = usePlanPart((data) => data.ticks);
  const payments = usePlanPart((data) => data.payments);
  const [sheet, setSheet] = useState<'todos' | 'crews' | null>(null);
  const close = (): void => setSheet(null);

  const crewCount = crewsOf(leftToTell({ processes, calls }, calendar, today)).length;
  const plannedDate = plannedOn(plan);
  const open = deadlinesOf({ processes: schedule.processes, ticks, payments }, calendar)
    .filter((todo) => isOpenOn(todo, today))
    .map((todo) => ({ todo, urgency: urgencyOf(todo, today, plannedDate) }));
  const next = open.find(({ urgency }) => urgency === 'late') ?? open[0];
  const moreCount = open.filter(({ urgency }) => urgency !== 'later').length - 1;
  const more = moreCount > 0 ? t('todo.more', { count: moreCount }) : undefined;
  const text = next && todoTitle(next.todo, format);
  const when = next && whenText(next.todo, next.urgency, format);
  const hasWorkLeft = schedule.processes.some(({ status }) => status !== 'done');

  return (
    <>
      {crewCount > 0 || next || hasWorkLeft ? (
        <View style={[layout.card, styles.card]}>
          {crewCount > 0 ? (
            <Line
              icon="call-outline"
              ink="caution"
              lead={t('crews.left', { count: crewCount })}
              onPress={() => setSheet('crews')}
            />
          ) : null}
          <Line
            icon="checkbox-outline"
            ink={next ? INKS[next.urgency] : 'secondary'}
            lead={when ?? t('todo.title')}
            text={text}
            more={more}
            label={dotted(t('todo.title'), when, text, more)}
            onPress={() => setSheet('todos')}
          />
        </View>
      ) : null}
      {sheet === 'todos' ? <TodoSheet view={view} onClose={close} /> : null}
      {sheet === 'crews' ? <TellCrewsSheet view={view} onClose={close} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: space.md, gap: 0 },
  line: { paddingVertical: space.xs },
});
