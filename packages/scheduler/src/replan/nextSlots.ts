import type { Job, Slot, SlotsByJob } from './Job';
import { clearOfCompanions, type PartialPlan } from './partialPlan';

/** Starting late can keep a companion out of a wait, so each of its later slots has to be tried. */
function laterSlots(plan: PartialPlan, first: Slot, before: number): Slot[] {
  const slots: Slot[] = [];
  const after = ({ job, start }: Slot): Slot => clearOfCompanions(plan, job.slotFrom(start + 1));
  for (let slot = after(first); slot.start < before; slot = after(slot)) slots.push(slot);
  return slots;
}

/**
 * The slots worth giving next. Some best plan goes on with one of them: a job starts as early as it
 * can or stays where it is, and never so late that another could be done and dry before it.
 */
export function nextSlots(plan: PartialPlan, order: readonly Job[], stays: SlotsByJob): Slot[] {
  const { open } = plan;
  const isOpen = ({ index }: Job): boolean => open[index] !== undefined;
  const candidates: { first: Slot; wanted: Slot }[] = [];
  let tooLate = Infinity;
  for (const job of order) {
    const first = open[job.index];
    if (!first || job.leaders.some(isOpen)) continue;
    const stay = stays[job.index];
    const canStay = stay && stay.start > first.start && clearOfCompanions(plan, stay) === stay;
    const wanted = canStay ? stay : first;
    candidates.push({ first, wanted });
    if (wanted.ready < tooLate) tooLate = wanted.ready;
  }

  const slots: Slot[] = [];
  for (const { first, wanted } of candidates) {
    if (first.start >= tooLate) continue;
    slots.push(first);
    if (first.job.companions.some(isOpen)) slots.push(...laterSlots(plan, first, tooLate));
    else if (wanted !== first && wanted.start < tooLate) slots.push(wanted);
  }
  return slots;
}
