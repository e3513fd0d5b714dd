import { waitUntilAfter } from '../arrange';
import { type Day, toDay } from '../days';
import { type CrewCalendar, crewCalendar, type WorkCalendar } from '../workCalendar';
import { clash } from './rules';
import type { ReplanInput, ReplanProcess } from './types';

/** One way to date a job. A later start never has an earlier end or wait. */
export interface Slot {
  job: Job;
  start: Day;
  end: Day;
  waitUntil: Day;
  /** The first day for work that needs it. */
  handover: Day;
  /** The first day with its crew gone and its wait over. */
  ready: Day;
}

/** A process as the search reads it. */
export class Job {
  /** What it asks of each other job, by index. */
  readonly rules: Uint8Array;
  /** The unfixed jobs that must start first. */
  readonly leaders: Job[] = [];
  /** The jobs, fixed or not, that must not start before it. */
  readonly followers: Job[] = [];
  /** The unfixed jobs that are its guests, or whose guest it is: see `isGuest`. */
  readonly companions: Job[] = [];
  /** Where it is now, which need not keep the rules. */
  readonly present: Slot;
  /** Unless it is fixed, it starts no earlier than this. */
  firstDay: Day;
  /** Fixed work that could be in its way. */
  readonly obstacles: Slot[] = [];
  /** What `slotFrom` has answered, by days after `firstDay`. */
  private readonly slots: Slot[] = [];
  private readonly crewDays: CrewCalendar;

  constructor(
    readonly process: ReplanProcess,
    readonly index: number,
    { goal, startDate, processes }: ReplanInput,
    private readonly siteDays: WorkCalendar,
  ) {
    const { start, keptDates, notBefore, worksSaturdays, unavailable } = process;
    this.rules = new Uint8Array(processes.length);
    this.crewDays = crewCalendar({ worksSaturdays, awayDates: [...unavailable] }, siteDays);
    this.present = keptDates
      ? this.slot(toDay(keptDates.start), toDay(keptDates.end), toDay(keptDates.waitUntil))
      : this.slotOn(toDay(start));
    this.firstDay = Math.max(
      toDay(startDate),
      toDay(notBefore ?? startDate),
      toDay(goal === 'fewestMoves' ? start : startDate),
    );
  }

  /** Its first slot from this day on that its crew can work and no fixed work is in the way of. */
  slotFrom(day: Day): Slot {
    return (this.slots[day - this.firstDay] ??= this.findSlot(day));
  }

  /** Its last slot that starts on or before this day. */
  slotUntil(lastDay: Day): Slot | null {
    for (let day = lastDay; day >= this.firstDay; day--) {
      const slot = this.slotFrom(day);
      if (slot.start <= lastDay) return slot;
    }
    return null;
  }

  private findSlot(from: Day): Slot {
    for (let day = from; ; day++) {
      day = this.crewDays.firstWorkDay(day);
      const slot = this.slotOn(day);
      if (!this.obstacles.some((fixed) => clash(fixed, slot))) return slot;
    }
  }

  private slotOn(start: Day): Slot {
    const end = this.crewDays.addWorkDays(start, this.process.workDays - 1);
    return this.slot(start, end, waitUntilAfter(end, this.process, this.siteDays));
  }

  private slot(start: Day, end: Day, waitUntil: Day): Slot {
    const ready = Math.max(end + 1, waitUntil);
    const handover = this.process.short ? waitUntil : ready;
    return { job: this, start, end, waitUntil, handover, ready };
  }
}

/** A slot for some of the jobs, by their index. */
export type SlotsByJob = (Slot | undefined)[];
