import { pickedProcess, type Schedule, type ScheduleEdit } from '@chagok/scheduler';

/** The boxes that the user has touched, by code. The rest follow the schedule. */
export type Ticks = Readonly<Record<string, boolean>>;

export function pickEdits(
  { processes }: Schedule,
  ticks: Ticks,
  idFor: (code: string) => string,
): ScheduleEdit[] {
  return Object.entries(ticks).flatMap(([code, ticked]): ScheduleEdit[] => {
    const picked = pickedProcess(processes, code);
    if (picked) return ticked ? [] : [{ type: 'remove', id: picked.id }];
    return ticked ? [{ type: 'pick', id: idFor(code), code }] : [];
  });
}
