import type { ScheduledProcess } from '@chagok/contract';
import { catalogueEntry } from '../catalogue';
import { daysBetween, type IsoDate, toDay } from '../days';
import type { Warning, WarningKind } from '../findWarnings';
import { acceptanceKey, isAccepted, isOrderAccepted } from '../rules/acceptance';
import { isStarted, withOverruns } from '../rules/dated';
import { breachOf } from '../rules/siteRules';
import type { WorkCalendar } from '../workCalendar';
import { movedOne } from './order';
import { policyOf, type Schedule } from './schedule';
import { workDates } from './workDates';

/** A warning as the user meets it: with its processes, its cause and whether it is settled. */
export interface Risk {
  kind: WarningKind | 'noise';
  process: ScheduledProcess;
  /** For noise, the process itself. */
  other: ScheduledProcess;
  daysEarly: number;
  /** For noise: the days off that it falls on. */
  dates?: IsoDate[];
  /**
   * The date, the reordering or the crew's days behind it. In order, that may be the pin of an
   * earlier process, which pulls this one.
   */
  cause: { type: 'pin' | 'order' | 'crew'; process: ScheduledProcess };
  /** Accepted with "Save anyway". */
  settled: boolean;
}

export interface RiskGroup {
  cause: Risk['cause'];
  settled: boolean;
  risks: Risk[];
}

function causeOf(
  process: ScheduledProcess,
  other: ScheduledProcess,
  { arrangement, processes }: Schedule,
): Risk['cause'] {
  if (arrangement === 'flexible') return { type: 'pin', process };
  if (other.rank > process.rank) {
    return isStarted(other)
      ? { type: 'pin', process }
      : { type: 'order', process: movedOne(process, other) };
  }
  const anchors = processes.filter(
    (it) =>
      it.rank <= process.rank &&
      (it.pinnedStart || isStarted(it)) &&
      (it === process || !it.shortVisit),
  );
  return { type: 'pin', process: anchors[anchors.length - 1] ?? process };
}

/** The weekends, holidays and off days on which this process would make noise. */
function noisyDaysOff(process: ScheduledProcess, calendar: WorkCalendar): IsoDate[] {
  if (process.shortVisit || !catalogueEntry(process.code)?.noisy) return [];
  const { pinnedStart, worksSaturdays } = process;
  // Any other day off is one that became so after the dates were saved, which a review mends.
  if (!pinnedStart && !worksSaturdays) return [];
  return workDates(process, calendar).filter((date) => !calendar.isWorkDay(toDay(date)));
}

function noiseRisks(process: ScheduledProcess, calendar: WorkCalendar): Risk[] {
  const dates = noisyDaysOff(process, calendar);
  if (dates.length === 0) return [];
  const warning = { kind: 'noise', process, other: process } as const;
  const type = process.worksSaturdays || process.worksDaysOff ? 'crew' : 'pin';
  return [
    { ...warning, daysEarly: 0, dates, cause: { type, process }, settled: isAccepted(warning) },
  ];
}

/** The processes whose cure this one cuts into. A warning names only the longest. */
function curesOver(process: ScheduledProcess, { processes }: Schedule): ScheduledProcess[] {
  return processes.filter(
    (it) => it.id !== process.id && it.waitDays > 0 && breachOf(process, it)?.kind === 'short_wait',
  );
}

/** The warnings on one process as risks. `asOfToday` is the schedule with its overruns. */
export function risksOn(
  process: ScheduledProcess,
  warnings: readonly Warning[],
  { schedule, asOfToday }: { schedule: Schedule; asOfToday: Schedule },
  calendar: WorkCalendar,
): Risk[] {
  if (process.status === 'done') return [];

  function riskOf({ kind, otherId, daysEarly }: Omit<Warning, 'processId'>): Risk {
    const index = schedule.processes.findIndex(({ id }) => id === otherId);
    const other = asOfToday.processes[index] as ScheduledProcess;
    const cause = causeOf(process, other, schedule);
    // An acceptance holds the dates on screen, so that it does not lapse each day of an overrun.
    const warning = { kind, process, other: schedule.processes[index] ?? other };
    const settled = (cause.type === 'order' ? isOrderAccepted : isAccepted)(warning);
    return { kind, process, other, daysEarly, cause, settled };
  }

  /** Accepting one wait does not hide another that has really begun. */
  function orUnseenCure(risk: Risk): Risk {
    const { kind, settled } = risk;
    if (kind !== 'short_wait' || !settled) return risk;
    const real = curesOver(process, asOfToday)
      .filter(isStarted)
      .map(({ id, waitUntil }) =>
        riskOf({ kind, otherId: id, daysEarly: daysBetween(process.start, waitUntil) }),
      );
    return real.find((it) => !it.settled) ?? risk;
  }

  return [...warnings.map(riskOf).map(orUnseenCure), ...noiseRisks(process, calendar)];
}

/** In the schedule's order. Done work is past warning about. With `today`, overruns count. */
export function findRisks(schedule: Schedule, calendar: WorkCalendar, today?: IsoDate): Risk[] {
  const asOfToday = withOverruns(schedule, calendar, today);
  const warnings = policyOf(schedule).warnings(asOfToday);
  return schedule.processes.flatMap((process) => {
    const own = warnings.filter(({ processId }) => processId === process.id);
    return risksOn(process, own, { schedule, asOfToday }, calendar);
  });
}

/** Whether it is about a wait, and not only about work that has to end first. */
export function isCure({ kind, other }: Risk): boolean {
  return kind === 'short_wait' && other.waitDays > 0;
}

/** Whether a flexible plan would give no warning about these two on the same dates. */
export function vanishesIfFlexible({ kind, process, other }: Risk): boolean {
  return kind !== 'noise' && !breachOf(process, other) && !breachOf(other, process);
}

/** One group per cause, the new ones before the settled ones. */
export function groupRisks(risks: readonly Risk[]): RiskGroup[] {
  const groups = new Map<string, RiskGroup>();
  for (const risk of risks) {
    const { cause, settled } = risk;
    const key = `${settled} ${cause.type} ${cause.process.id}`;
    const group = groups.get(key) ?? { cause, settled, risks: [] };
    group.risks.push(risk);
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) => +first.settled - +second.settled);
}

/** Marks every present warning as accepted, and forgets those that have lapsed. */
export function acceptRisks(schedule: Schedule, calendar: WorkCalendar, today?: IsoDate): Schedule {
  const risks = findRisks(schedule, calendar, today);
  const asOfToday = withOverruns(schedule, calendar, today);
  const processes = schedule.processes.map((process) => {
    const keys = risks
      .filter((risk) => risk.process === process)
      .flatMap(({ kind, other }) => {
        const named = [other, ...(kind === 'short_wait' ? curesOver(process, asOfToday) : [])];
        return schedule.processes
          .filter(({ id }) => named.some((it) => it.id === id))
          .map((it) => acceptanceKey({ kind, process, other: it }));
      });
    return { ...process, acceptedWarnings: keys };
  });
  return { ...schedule, processes };
}
