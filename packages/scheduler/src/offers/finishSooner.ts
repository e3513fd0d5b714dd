import type { ScheduledProcess } from '@chagok/contract';
import type { Arranged } from '../arrange';
import { catalogueEntry } from '../catalogue';
import { datesFrom, type IsoDate, toDay } from '../days';
import { compareSchedules } from '../plan/compareSchedules';
import { readyDay } from '../plan/moveIn';
import type { Sliced } from '../replan/sliced';
import type { ReplanProcess } from '../replan/types';
import { isPaperwork } from '../rules/trades';
import { crewCalendar, type WorkCalendar } from '../workCalendar';
import { type Offer, type Situation, tryEdits } from './offer';
import { amended, type Problem, problemOf, solve, startsOf } from './replanSchedule';

/** What an offer asks of the site, beyond letting other work fill the waits. */
interface Means {
  sharesDays: boolean;
  saturdays: boolean;
}

export interface SoonerOffer extends Offer {
  kind: 'fillWaits' | 'shareDays' | 'saturdays';
  daysSaved: number;
  /** The quiet crews that it asks to work a Saturday. */
  saturdayCrews: ScheduledProcess[];
}

/** Nothing is known of the noise of the user's own work, and offices are shut on Saturdays. */
function isQuietTrade(process: ScheduledProcess): boolean {
  return catalogueEntry(process.code)?.noisy === false && !isPaperwork(process);
}

export function soonestProblem(
  { schedule, calendar, today }: Situation,
  { sharesDays, saturdays }: Means,
): Problem {
  const problem = problemOf({ ...schedule, sharesDays }, { goal: 'soonest', today }, calendar);
  const quiet = new Set(
    saturdays ? schedule.processes.filter(isQuietTrade).map(({ id }) => id) : [],
  );
  return amended(problem, ({ id, fixed }) =>
    quiet.has(id) && !fixed && !problem.accepted.has(id) ? { worksSaturdays: true } : {},
  );
}

function usesSaturday(
  { worksSaturdays, unavailable, start, end }: Arranged<ReplanProcess>,
  calendar: WorkCalendar,
): boolean {
  const crew = crewCalendar({ worksSaturdays, awayDates: [...unavailable] }, calendar);
  return datesFrom(start, end)
    .map(toDay)
    .some((day) => crew.isWorkDay(day) && !calendar.isWorkDay(day));
}

function* offerBy(means: Means, situation: Situation): Sliced<SoonerOffer | null> {
  const { schedule, calendar } = situation;
  const problem = soonestProblem(situation, means);
  yield;
  const answer = yield* solve(problem, calendar);
  if (!answer) return null;
  const daysSaved = readyDay(schedule.processes) - readyDay(answer);
  if (daysSaved <= 0) return null;
  yield;

  const onSaturdays = new Set(
    answer.filter((it) => usesSaturday(it, calendar)).map(({ id }) => id),
  );
  const saturdayCrews = schedule.processes.filter(
    (it) => onSaturdays.has(it.id) && !it.worksSaturdays,
  );
  const { sharesDays } = means;
  const saturdays = saturdayCrews.map(({ id }) => id);
  const { addsWarning, ...offer } = tryEdits(
    [{ type: 'place', starts: startsOf(answer), sharesDays, saturdays }],
    situation,
  );
  // Work put into the last wait can make the home ready sooner and yet keep a crew there later.
  if (addsWarning || compareSchedules(schedule, offer.result).finishShift > 0) return null;
  const kind = means.saturdays
    ? 'saturdays'
    : sharesDays === schedule.sharesDays
      ? 'fillWaits'
      : 'shareDays';
  return { ...offer, kind, daysSaved, saturdayCrews };
}

/** The ways to be ready sooner, the gentlest first. Each saves more days than the one before. */
export function* finishSooner(situation: Situation): Sliced<SoonerOffer[]> {
  const { processes, sharesDays } = situation.schedule;
  if (processes.length === 0) return [];
  const offers: SoonerOffer[] = [];
  function* consider(means: Means): Sliced<boolean> {
    const offer = yield* offerBy(means, situation);
    yield;
    const last = offers[offers.length - 1];
    if (!offer || offer.daysSaved <= (last?.daysSaved ?? 0)) return false;
    if (last?.kind === offer.kind) offers.pop();
    offers.push(offer);
    return true;
  }

  yield* consider({ sharesDays, saturdays: false });
  const sharingHelps = sharesDays || (yield* consider({ sharesDays: true, saturdays: false }));
  if (!sharingHelps) yield* consider({ sharesDays: false, saturdays: true });
  yield* consider({ sharesDays: true, saturdays: true });
  return offers;
}

/** The gentlest offer that makes an overrun move-in date, or else the nearest; without an overrun, the gentlest. */
export function leadingOffer(
  offers: readonly SoonerOffer[],
  moveInDate: IsoDate | null,
): SoonerOffer | undefined {
  return (
    offers.find(({ readyOn }) => !moveInDate || readyOn <= moveInDate) ?? offers[offers.length - 1]
  );
}
