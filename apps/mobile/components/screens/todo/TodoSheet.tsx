import { addDays, type IsoDate, isOpenOn, type Todo, todosOf, urgencyOf } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { plannedOn } from '@/lib/todo/plannedOn';
import { setTodoDone } from '@/lib/todo/setTodoDone';
import { todoDay, todoReason, todoTitle } from '@/lib/todo/todoText';
import { ShareScheduleSheet } from '../handover/ShareScheduleSheet';
import { TodoRow } from './TodoRow';

/** The list opens on this many, the rest of the last one's day, and all that is due. */
const FIRST_SHOWN = 8;

/** Paying moves a payment to today. It keeps its place instead, so nothing slides under a finger. */
function keptInPlace(opened: readonly Todo[], live: readonly Todo[]): Todo[] {
  const before = (todo: Todo): number => opened.findIndex(({ key }) => key === todo.key);
  return live
    .map((todo) =>
      todo.kind === 'payment' && todo.isDone
        ? { ...todo, date: (opened[before(todo)] ?? todo).date }
        : todo,
    )
    .sort(
      (first, second) => first.date.localeCompare(second.date) || before(first) - before(second),
    );
}

interface Props {
  view: ScheduleView;
  onClose: () => void;
}

export function TodoSheet({ view, onClose }: Props): ReactNode {
  const format = useFormat();
  const { t, date } = format;
  const { plan, schedule, calendar, today } = view;
  const { ticks, payments } = usePlanData();
  const [showsLater, setShowsLater] = useState(false);
  const [showsDone, setShowsDone] = useState(false);
  const [makingNotice, setMakingNotice] = useState(false);

  const live = todosOf({ processes: schedule.processes, ticks, payments }, calendar);
  const [opened] = useState(live);
  const todos = keptInPlace(opened, live);
  const wasDone = (todo: Todo): boolean =>
    (opened.find(({ key }) => key === todo.key) ?? todo).isDone;
  const done = todos.filter(wasDone);
  const open = todos.filter((todo) => isOpenOn({ ...todo, isDone: wasDone(todo) }, today));
  const lastShown = open[FIRST_SHOWN - 1]?.date;
  const shown = open.filter(
    (it) => showsLater || !lastShown || it.date <= lastShown || it.date <= today,
  );
  // Money is ticked off one payment at a time.
  const behind = open.filter((todo) => todo.date < today && todo.kind !== 'payment');
  const yesterday = addDays(today, -1);
  const dayOf = (todo: Todo): IsoDate => (todo.date < today ? yesterday : todo.date);
  const titleOf = (day: IsoDate): string =>
    day < today ? t('todo.overdue') : dotted(day === today && t('common.today'), date(day));

  const rowOf = (todo: Todo): ReactNode => {
    const showsDay = todo.date < today || wasDone(todo);
    return (
      <TodoRow
        key={todo.key}
        title={todoTitle(todo, format)}
        detail={dotted(showsDay && todoDay(todo, format), todoReason(todo, format))}
        isDone={todo.isDone}
        isLate={urgencyOf(todo, today, plannedOn(plan)) === 'late'}
        onPress={() => void setTodoDone(plan.id, todo, !todo.isDone)}
      />
    );
  };

  return (
    <Sheet title={t('todo.title')} onClose={onClose}>
      {open.length === 0 ? <EmptyState title={t('todo.empty')} hint={t('todo.emptyHint')} /> : null}
      {[...new Set(shown.map(dayOf))].map((day) => (
        <Section key={day} title={titleOf(day)}>
          <View>{shown.filter((todo) => dayOf(todo) === day).map(rowOf)}</View>
          {day < today && behind.length > 2 ? (
            <Button
              kind="outlined"
              label={t('todo.tickAll', { count: behind.length })}
              disabled={behind.every(({ isDone }) => isDone)}
              onPress={() =>
                behind.forEach((todo) => todo.isDone || void setTodoDone(plan.id, todo, true))
              }
            />
          ) : null}
        </Section>
      ))}
      {shown.length < open.length ? (
        <Button
          kind="text"
          label={t('todo.showLater', { count: open.length - shown.length })}
          onPress={() => setShowsLater(true)}
        />
      ) : null}
      {open.some(({ key }) => key === 'notice') ? (
        <Button
          kind="outlined"
          label={t('todo.makeNotice')}
          onPress={() => setMakingNotice(true)}
        />
      ) : null}
      {showsDone ? (
        <Section title={t('todo.done')}>
          <View>{done.map(rowOf)}</View>
        </Section>
      ) : null}
      {!showsDone && done.length > 0 ? (
        <Button
          kind="text"
          label={t('todo.showDone', { count: done.length })}
          onPress={() => setShowsDone(true)}
        />
      ) : null}
      {makingNotice ? (
        <ShareScheduleSheet view={view} firstTab="notice" onClose={() => setMakingNotice(false)} />
      ) : null}
    </Sheet>
  );
}
