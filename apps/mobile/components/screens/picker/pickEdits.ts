import {
  catalogue,
  pickedProcess,
  type ScheduleEdit,
  starterDays,
  type StarterSet,
  starterSets,
  starterSetsIn,
} from '@chagok/scheduler';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

/** What the user has touched. The rest follows the schedule. */
export interface Picks {
  sets: readonly StarterSet[];
  /** Single boxes by code, which stand above the sets. */
  ticks: Readonly<Partial<Record<string, boolean>>>;
}

export const NO_PICKS: Picks = { sets: [], ticks: {} };

/** A second tap takes back only what no other set, tick or schedule holds. */
export function toggleSet({ sets, ticks }: Picks, set: StarterSet): Picks {
  if (sets.includes(set)) return { sets: sets.filter((other) => other !== set), ticks };
  const kept = Object.entries(ticks).filter(([code, on]) => on || !starterSets[set].includes(code));
  return { sets: [...sets, set], ticks: Object.fromEntries(kept) };
}

export function pickEdits(
  { schedule, stored }: Pick<ScheduleView, 'schedule' | 'stored'>,
  { sets, ticks }: Picks,
  idFor: (code: string) => string,
): ScheduleEdit[] {
  const held = starterSetsIn(schedule.processes.map(({ code }) => code));
  const together = [...new Set([...held, ...sets])];

  return catalogue.flatMap(({ code }): ScheduleEdit[] => {
    const picked = pickedProcess(schedule.processes, code);
    const isInSet = sets.some((set) => starterSets[set].includes(code));
    const isTicked = ticks[code] ?? (isInSet || picked !== undefined);
    if (!isTicked) return picked ? [{ type: 'remove', id: picked.id }] : [];

    const workDays = isInSet ? starterDays(together, code) : null;
    if (picked) {
      // Days that an earlier set brought grow with the next one. The user's own stay.
      const { id, status } = picked;
      const grows = isInSet && status === 'todo' && picked.workDays === starterDays(held, code);
      return grows && workDays !== picked.workDays ? [{ type: 'workDays', id, workDays }] : [];
    }
    const id = idFor(code);
    const pick = { type: 'pick', id, code } as const;
    // One that was only unticked comes back as it is stored.
    const isNew = !pickedProcess(stored.processes, code);
    return isNew && workDays ? [pick, { type: 'workDays', id, workDays }] : [pick];
  });
}
