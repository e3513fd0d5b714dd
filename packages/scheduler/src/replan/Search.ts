import type { Day } from '../days';
import { type Deadline, deadlineFor, mayMeet } from './deadline';
import type { Slot, SlotsByJob } from './Job';
import { nextSlots } from './nextSlots';
import {
  clearOfCompanions,
  dominates,
  emptyPlan,
  isSummedUp,
  type PartialPlan,
  place,
} from './partialPlan';
import type { Site } from './readSite';
import type { Sliced } from './sliced';

/**
 * A search ends after placing a job this many times, divided by the number of jobs. It is a count
 * and not a time, so that two devices agree. The whole catalogue has needed a quarter of it at most.
 */
const EFFORT = 250_000;
const EFFORT_PER_SLICE = 200;

export interface Aim {
  /** Fewer moves come before an earlier ready day. */
  countsMoves: boolean;
  /** Infinity for any day. */
  readyBy: Day;
}

/** A depth-first branch and bound that places the jobs in the order of their starts. */
export class Search {
  private best: PartialPlan | null = null;
  private readonly root: PartialPlan;
  /** The present slots that could be kept. Where moves don't count there are none. */
  private readonly stays: SlotsByJob;
  private readonly deadline: Deadline | null;
  /** For a plan with as many moves as the best one. */
  private toBeatBest: Deadline | null = null;
  private readonly pending: { plan: PartialPlan; slot: Slot }[] = [];
  private readonly explored = new Map<number, PartialPlan[]>();

  constructor(
    private readonly site: Site,
    { countsMoves, readyBy }: Aim,
  ) {
    this.root = emptyPlan(site);
    this.deadline = deadlineFor(site, readyBy);
    this.stays = this.root.open.map((first) =>
      countsMoves && first ? this.stayOf(first) : undefined,
    );
  }

  /** The best complete plan found, which is no worse than what any of the drafts can be mended to. */
  *run(drafts: readonly (readonly Slot[])[]): Sliced<PartialPlan | null> {
    const size = this.site.order.length;
    const stepsPerSlice = Math.ceil(EFFORT_PER_SLICE / size);
    for (const draft of drafts) yield* this.follow(draft, stepsPerSlice);
    this.visit(this.root);
    for (let steps = 0; steps * size < EFFORT; steps++) {
      if (steps % stepsPerSlice === 0) yield;
      const next = this.pending.pop();
      if (!next) break;
      this.visit(this.place(next.plan, next.slot));
    }
    return this.best;
  }

  private stayOf({ job, start: firstStart }: Slot): Slot | undefined {
    const { start } = job.present;
    const lastStart = this.deadline?.last[job.index]?.start ?? Infinity;
    if (start < firstStart || start > lastStart) return undefined;
    const slot = job.slotFrom(start);
    return slot.start === start ? slot : undefined;
  }

  /** Keeps the draft's order, and pushes later whatever breaks a rule. */
  private *follow(draft: readonly Slot[], stepsPerSlice: number): Sliced<void> {
    let plan = this.root;
    for (const { job, start } of draft) {
      if (plan.openCount % stepsPerSlice === 0) yield;
      const slot = job.slotFrom(Math.max(start, plan.open[job.index]?.start ?? start));
      plan = this.place(plan, clearOfCompanions(plan, slot));
      if (!this.deadline || !mayMeet(plan, this.deadline, this.site)) return;
    }
    this.visit(plan);
  }

  private isMove({ job, start }: Slot): boolean {
    return start !== this.stays[job.index]?.start;
  }

  private place(plan: PartialPlan, slot: Slot): PartialPlan {
    return place(plan, slot, this.isMove(slot), this.site.order);
  }

  private leastMoves({ open, moves }: PartialPlan): number {
    let least = moves;
    for (let index = 0; index < open.length; index++) {
      const first = open[index];
      const stay = this.stays[index];
      if (first && (!stay || stay.start < first.start)) least++;
    }
    return least;
  }

  private mayBeatBest(plan: PartialPlan): boolean {
    const movesToSpare = this.best ? this.best.moves - this.leastMoves(plan) : Infinity;
    const deadline = movesToSpare > 0 ? this.deadline : this.toBeatBest;
    return movesToSpare >= 0 && deadline !== null && mayMeet(plan, deadline, this.site);
  }

  /** Whether no plan explored so far is as good. If so, this one is remembered. */
  private isNew(plan: PartialPlan): boolean {
    const rivals = this.explored.get(plan.key) ?? [];
    for (const rival of rivals) if (dominates(rival, plan)) return false;
    if (isSummedUp(plan)) rivals.push(plan);
    this.explored.set(plan.key, rivals);
    return true;
  }

  private visit(plan: PartialPlan): void {
    if (!this.mayBeatBest(plan)) return;
    if (plan.openCount === 0) {
      if (plan.ready !== this.best?.ready) this.toBeatBest = deadlineFor(this.site, plan.ready - 1);
      this.best = plan;
    } else if (this.isNew(plan)) {
      const slots = nextSlots(plan, this.site.order, this.stays);
      slots.sort((first, second) => this.compare(second, first));
      for (const slot of slots) this.pending.push({ plan, slot });
    }
  }

  /** What to try first: staying, then the earliest start, then the job that can wait least. */
  private compare(first: Slot, second: Slot): number {
    return (
      Number(this.isMove(first)) - Number(this.isMove(second)) ||
      first.start - second.start ||
      this.lastStart(first) - this.lastStart(second)
    );
  }

  private lastStart({ job }: Slot): Day {
    return ((this.toBeatBest ?? this.deadline)?.last[job.index] ?? job.present).start;
  }
}
