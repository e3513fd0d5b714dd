import type { Arranged } from '../arrange';
import { toDate } from '../days';
import type { WorkCalendar } from '../workCalendar';
import type { Slot } from './Job';
import { type PartialPlan, placedSlots } from './partialPlan';
import { readSite, type Site } from './readSite';
import { Search } from './Search';
import { runToEnd, type Sliced } from './sliced';
import type { ReplanInput, ReplanProcess } from './types';

/** What has to come before this fixed process cannot be done in time for it. */
export class ImpossiblePinError extends Error {
  constructor(readonly pinId: string) {
    super(`No dates let ${pinId} stay where it is`);
    this.name = 'ImpossiblePinError';
  }
}

const presentSlots = ({ order }: Site): Slot[] => order.map(({ present }) => present);

function searchFor({ goal }: ReplanInput, site: Site): Sliced<PartialPlan | null> {
  const aim = { countsMoves: goal === 'fewestMoves', readyBy: Infinity };
  return new Search(site, aim).run([presentSlots(site)]);
}

/** Among the plans that are ready as soon as this one, that which moves the fewest. */
function* withFewestMoves(soonest: PartialPlan, site: Site): Sliced<PartialPlan> {
  const search = new Search(site, { countsMoves: true, readyBy: soonest.ready });
  return (yield* search.run([presentSlots(site), placedSlots(soonest)])) ?? soonest;
}

/** Only a fixed process that follows others can leave no answer. This is the first that does. */
function* impossiblePin(input: ReplanInput, site: Site, calendar: WorkCalendar): Sliced<string> {
  const pins = [...new Set(site.order.flatMap(({ followers }) => followers))]
    .filter(({ process }) => process.fixed)
    .sort((first, second) => first.present.start - second.present.start)
    .map(({ process }) => process.id);
  // The first `possible` pins can all be kept and the first `tooMany` cannot.
  let possible = 0;
  let tooMany = pins.length;
  while (tooMany - possible > 1) {
    const middle = Math.floor((possible + tooMany) / 2);
    const waived = new Set(pins.slice(middle));
    const processes = input.processes.map((it) =>
      waived.has(it.id) ? { ...it, mustFollow: [], staysAfter: [] } : it,
    );
    if (yield* searchFor(input, readSite({ ...input, processes }, calendar))) possible = middle;
    else tooMany = middle;
  }
  return pins[possible] ?? '';
}

/** `replan`, for a caller that has a screen to keep moving. */
export function* replanInSlices<Process extends ReplanProcess>(
  input: ReplanInput<Process>,
  calendar: WorkCalendar,
): Sliced<Arranged<Process>[]> {
  const site = readSite(input, calendar);
  yield;
  const found = yield* searchFor(input, site);
  if (!found) throw new ImpossiblePinError(yield* impossiblePin(input, site, calendar));
  const best = input.goal === 'soonest' ? yield* withFewestMoves(found, site) : found;

  const slots = site.jobs.map(({ present }) => present);
  for (const slot of placedSlots(best)) slots[slot.job.index] = slot;
  return slots.map(({ job, start, end, waitUntil }) => {
    const dates = { start: toDate(start), end: toDate(end), waitUntil: toDate(waitUntil) };
    return Object.assign({}, input.processes[job.index], dates);
  });
}

/**
 * The best dates that keep every rule, for the processes in the order given. Past a fixed amount of
 * search it gives the best found, which is never worse than present dates that keep the rules.
 *
 * @throws ImpossiblePinError
 */
export function replan<Process extends ReplanProcess>(
  input: ReplanInput<Process>,
  calendar: WorkCalendar,
): Arranged<Process>[] {
  return runToEnd(replanInSlices(input, calendar));
}
