import type { ScheduledProcess } from '@chagok/contract';
import { catalogueEntry, type Task } from '../catalogue';
import type { IsoDate } from '../days';
import type { WorkCalendar } from '../workCalendar';
import { workDates } from './workDates';

const SECOND_VISIT_TASKS: readonly Task[] = [
  { en: 'Finish what was left and touch up', ko: '남은 작업과 보수' },
  { en: 'Check the result with the crew', ko: '작업자와 함께 마감 확인', brief: true },
];

/** None for the user's own work. */
export function tasksOf({
  code,
  secondVisit,
}: Pick<ScheduledProcess, 'code' | 'secondVisit'>): readonly Task[] {
  const tasks = catalogueEntry(code)?.tasks ?? [];
  return secondVisit && tasks.length > 0 ? SECOND_VISIT_TASKS : tasks;
}

/**
 * Spreads the tasks over the work days in order. With too few, one lasts several days. A brief
 * task goes with the start of the next real one, or with the last day.
 */
export function tasksByDate(
  process: ScheduledProcess,
  calendar: WorkCalendar,
): Map<IsoDate, Task[]> {
  const listed = tasksOf(process);
  const tasks: readonly Task[] =
    listed.length > 0 ? listed : [{ en: process.name, ko: process.name }];
  const long = tasks.filter(({ brief }) => !brief);
  const dates = workDates(process, calendar);
  const firstOn = (day: number): number => Math.floor((day * long.length) / dates.length);
  const longOn = dates.map((_, day) =>
    long.slice(firstOn(day), Math.max(firstOn(day) + 1, firstOn(day + 1))),
  );
  const dayOfBrief = (index: number): number => {
    const next = tasks.slice(index).find(({ brief }) => !brief);
    return next ? longOn.findIndex((ofDay) => ofDay.includes(next)) : dates.length - 1;
  };
  return new Map(
    dates.map((date, day) => [
      date,
      tasks.filter((task, index) =>
        task.brief ? dayOfBrief(index) === day : longOn[day]?.includes(task),
      ),
    ]),
  );
}
