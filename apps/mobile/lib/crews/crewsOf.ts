import type { ScheduledProcess } from '@chagok/contract';
import { OWN_CODE } from '@chagok/scheduler';
import { dialNumber } from './dialNumber';

export type Contact = Pick<ScheduledProcess, 'contactName' | 'contactPhone'>;

type Job = Contact & Pick<ScheduledProcess, 'code'>;

export interface Crew<Item> extends Contact {
  jobs: Item[];
}

export function hasContact({ contactName, contactPhone }: Contact): boolean {
  return contactName + contactPhone !== '';
}

// Parsing a number is slow, and grouping compares each with every other.
const numbers = new Map<string, string>();

function numberOf({ contactPhone }: Contact): string {
  const number = numbers.get(contactPhone) ?? dialNumber(contactPhone) ?? contactPhone;
  numbers.set(contactPhone, number);
  return number;
}

/** By number however it was typed, else by name. Failing both, a trade's visits are one crew. */
function isSameCrew(first: Job, second: Job): boolean {
  if (first.contactPhone && second.contactPhone) return numberOf(first) === numberOf(second);
  if (first.contactName && second.contactName) return first.contactName === second.contactName;
  return first.code === second.code && first.code !== OWN_CODE;
}

/** One crew with two jobs is one call. Crews come in the order of their first jobs. */
export function crewsOf<Item extends Job>(jobs: readonly Item[]): Crew<Item>[] {
  const groups: Item[][] = [];
  for (const job of jobs) {
    const group = groups.find((others) => others.every((other) => isSameCrew(other, job)));
    if (group) group.push(job);
    else groups.push([job]);
  }
  return groups.map((group) => ({
    jobs: group,
    contactName: group.find((job) => job.contactName)?.contactName ?? '',
    contactPhone: group.find((job) => job.contactPhone)?.contactPhone ?? '',
  }));
}
