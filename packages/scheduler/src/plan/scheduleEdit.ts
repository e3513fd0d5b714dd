import type { PlanChoices, ProcessChoices, ScheduledProcess } from '@chagok/contract';
import type { Wait } from '../arrange';
import type { IsoDate } from '../days';

export type CrewChoices = Pick<
  ProcessChoices,
  'worksSaturdays' | 'awayDates' | 'freeFrom' | 'worksDaysOff' | 'shortVisit' | 'worksAlone'
>;

/** Everything that moves dates. A null date, day count or wait goes back to the automatic one. */
export type ScheduleEdit =
  | { type: 'pick'; id: string; code: string }
  /** Own work (`OWN_CODE`, with a name) or a second visit, placed after `afterId`, or first. */
  | {
      type: 'add';
      id: string;
      code: string;
      name: string;
      workDays: number;
      afterId: string | null;
      shortVisit?: boolean;
    }
  | { type: 'remove'; id: string }
  /** Brings back a removed process whole. */
  | { type: 'restore'; id: string; process: ScheduledProcess }
  /** Does nothing to started work, whose start is a fact. */
  | { type: 'pin'; id: string; date: IsoDate | null }
  | { type: 'workDays'; id: string; workDays: number | null }
  | { type: 'wait'; id: string; wait: Partial<Wait> | null }
  | { type: 'crew'; id: string; choices: Partial<CrewChoices> }
  /** Lets two processes share a day, or takes that back. With a pin, it is "Same day as". */
  | { type: 'pair'; id: string; otherId: string; paired: boolean }
  /** By so many rows. In a flexible plan it takes the first valid day at its new place. */
  | { type: 'move'; id: string; by: number }
  /** Such as the floor before the wallpaper. */
  | { type: 'moveBefore'; id: string; otherId: string }
  | { type: 'restoreOrder'; id: string }
  | ({ type: 'plan' } & Partial<PlanChoices>)
  /** An offer: makes the plan flexible and sets exactly these starts. A pin goes with its process. */
  | {
      type: 'place';
      starts: Readonly<Record<string, IsoDate>>;
      sharesDays?: boolean;
      saturdays?: readonly string[];
    };

export type EditOf<Type extends ScheduleEdit['type']> = Extract<ScheduleEdit, { type: Type }>;

export function pinEdit(id: string, date: IsoDate | null): ScheduleEdit {
  return { type: 'pin', id, date };
}
