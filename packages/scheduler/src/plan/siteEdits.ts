import type { ScheduledProcess } from '@chagok/contract';
import { type IsoDate, laterOf } from '../days';
import { isStarted } from '../rules/dated';
import { meet } from '../rules/siteRules';
import { isShort, tradeRulesOf } from '../rules/trades';
import type { WorkCalendar } from '../workCalendar';
import { editSchedule } from './editSchedule';
import type { Schedule } from './schedule';
import { pinEdit, type ScheduleEdit } from './scheduleEdit';

// Choices that are one tap for the user and several edits for the schedule.

/** "Same day as": lets the two share a day, and pins the process there unless they meet already. */
export function sameDayEdits(
  schedule: Schedule,
  process: ScheduledProcess,
  other: ScheduledProcess,
  calendar: WorkCalendar,
  today: IsoDate,
): ScheduleEdit[] {
  const { id } = process;
  const pair: ScheduleEdit = { type: 'pair', id, otherId: other.id, paired: true };
  if (meet(process, other)) return [pair];
  // In order, the rows between the two would follow the new pin, and come after both.
  const passesRows =
    schedule.arrangement === 'inOrder' && process.rank < other.rank && !isShort(process);
  const edits: ScheduleEdit[] = [
    pair,
    ...(passesRows ? [{ type: 'moveBefore', id, otherId: other.id } as const] : []),
    pinEdit(id, laterOf(other.start, today)),
  ];
  // In order, a later process would follow the new pin, and so leave the day that it was to share.
  const { processes } = editSchedule(schedule, edits, calendar, today);
  const stays = processes.some((it) => it.id === other.id && it.start === other.start);
  return stays ? edits : [pinEdit(other.id, other.start), ...edits];
}

export interface FloorOrder {
  /** Of the floor and the wallpaper. */
  ids: string[];
  isFloorFirst: boolean;
  /** Turns the order round. */
  edits: ScheduleEdit[];
}

/** Null unless both floor and wallpaper are still to come. Floor first makes the plan flexible. */
export function floorOrder({ processes }: Schedule): FloorOrder | null {
  const [floor, wallpaper] = ['flooring', 'wallpaper'].map((code) =>
    processes.find((it) => tradeRulesOf(it).code === code && !it.secondVisit && !isStarted(it)),
  );
  if (!floor || !wallpaper) return null;
  const isFloorFirst = processes.indexOf(floor) < processes.indexOf(wallpaper);
  const edits: ScheduleEdit[] = isFloorFirst
    ? [{ type: 'moveBefore', id: wallpaper.id, otherId: floor.id }]
    : [
        { type: 'plan', arrangement: 'flexible' },
        { type: 'moveBefore', id: floor.id, otherId: wallpaper.id },
      ];
  return { ids: [floor.id, wallpaper.id], isFloorFirst, edits };
}
