import { type Payment, processOfItem, type ScheduledProcess, type Tick } from '@chagok/contract';
import { catalogueEntry, type Task } from '../catalogue';
import { addDays, type IsoDate, toDate, toDay } from '../days';
import { siteWork, spanOf } from '../plan/progress';
import { tasksByDate, tasksOf } from '../plan/tasks';
import { orderByDate } from '../plan/workDates';
import type { WorkCalendar } from '../workCalendar';
import { paperworkBefore, type PaperworkStep, workDaysBefore } from './paperwork';

export type Todo = {
  /** Stays the same when dates move. A `tick` record names it. */
  key: string;
  /** The last day to do it. */
  date: IsoDate;
  isDone: boolean;
  /** After this day there is no point in it, and it leaves the list. */
  lapsesAfter?: IsoDate;
} & (
  | { kind: 'paperwork'; step: PaperworkStep }
  | { kind: 'measure' | 'order'; process: ScheduledProcess }
  | { kind: 'task'; process: ScheduledProcess; task: Task }
  | { kind: 'payment'; process: ScheduledProcess; payment: Payment }
);

export interface TodoSources {
  processes: readonly ScheduledProcess[];
  ticks: readonly Pick<Tick, 'key'>[];
  payments: readonly Payment[];
}

/** Time for the maker's drawing and the final quote. */
const WORK_DAYS_TO_MEASURE = 3;

/** How far ahead something counts as coming up. */
const SOON_DAYS = 3;

function ticked(key: string, ticks: TodoSources['ticks']): Pick<Todo, 'key' | 'isDone'> {
  return { key, isDone: ticks.some((tick) => tick.key === key) };
}

function paperworkTodos({ processes, ticks }: TodoSources, calendar: WorkCalendar): Todo[] {
  const onSite = siteWork(processes);
  const firstDay = spanOf(onSite)?.start;
  if (!firstDay || onSite.some(({ status }) => status !== 'todo')) return [];
  return paperworkBefore(firstDay, processes, calendar).map(({ step, date }) => ({
    ...ticked(step, ticks),
    kind: 'paperwork',
    step,
    date,
    lapsesAfter: firstDay,
  }));
}

/** Measuring and ordering, until the work begins. */
export function orderTodos(
  process: ScheduledProcess,
  ticks: TodoSources['ticks'],
  calendar: WorkCalendar,
): Todo[] {
  const date = process.status === 'todo' ? orderByDate(process, calendar) : null;
  if (!date) return [];
  const isDone = process.orderedOn !== null;
  const key = `order:${process.id}`;
  const order: Todo = { key, kind: 'order', process, date, isDone, lapsesAfter: process.start };
  if (!catalogueEntry(process.code)?.madeToMeasure) return [order];
  const measure: Todo = {
    ...ticked(`measure:${process.id}`, ticks),
    ...(isDone && { isDone }),
    kind: 'measure',
    process,
    date: toDate(workDaysBefore(toDay(date), WORK_DAYS_TO_MEASURE, calendar)),
    // From then on the late order says it.
    lapsesAfter: date,
  };
  return [measure, order];
}

/** Each task once, on the day that it begins. */
export function taskTodos(
  process: ScheduledProcess,
  ticks: TodoSources['ticks'],
  calendar: WorkCalendar,
): Todo[] {
  const days = [...tasksByDate(process, calendar)];
  return tasksOf(process).map((task, index) => ({
    ...ticked(`task:${process.id}:${index}`, ticks),
    kind: 'task',
    process,
    task,
    date: days.find(([, tasks]) => tasks.includes(task))?.[0] ?? process.start,
    lapsesAfter: process.status === 'doing' ? undefined : process.end,
  }));
}

function paymentTodos({ processes, payments }: TodoSources): Todo[] {
  return payments.flatMap((payment) => {
    const { id, date, isPaid } = payment;
    const process = processOfItem(payment, processes);
    if (!process || !date) return [];
    return { key: `payment:${id}`, kind: 'payment', process, payment, date, isDone: isPaid };
  });
}

function byDate(todos: Todo[]): Todo[] {
  return todos.sort((first, second) => toDay(first.date) - toDay(second.date));
}

/** What the owner has to do in time, by date. None of it moves a date of the schedule. */
export function deadlinesOf(sources: TodoSources, calendar: WorkCalendar): Todo[] {
  return byDate([
    ...paperworkTodos(sources, calendar),
    ...sources.processes.flatMap((process) => orderTodos(process, sources.ticks, calendar)),
    ...paymentTodos(sources),
  ]);
}

/** The deadlines and the tasks of unfinished work, by date. */
export function todosOf(sources: TodoSources, calendar: WorkCalendar): Todo[] {
  const tasks = sources.processes
    .filter(({ status }) => status !== 'done')
    .flatMap((process) => taskTodos(process, sources.ticks, calendar));
  return byDate([...deadlinesOf(sources, calendar), ...tasks]);
}

export function isOpenOn({ isDone, lapsesAfter }: Todo, day: IsoDate): boolean {
  return !isDone && (lapsesAfter === undefined || day <= lapsesAfter);
}

/** `now` is for a crew's task under way, and for a day that had passed when the plan was made. */
export type Urgency = 'late' | 'now' | 'today' | 'soon' | 'later';

export function urgencyOf({ kind, date }: Todo, today: IsoDate, plannedOn: IsoDate): Urgency {
  if (date < today) return kind === 'task' || date < plannedOn ? 'now' : 'late';
  if (date === today) return 'today';
  return date <= addDays(today, SOON_DAYS) ? 'soon' : 'later';
}
