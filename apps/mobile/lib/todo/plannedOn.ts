import type { Plan } from '@chagok/contract';
import type { IsoDate } from '@chagok/scheduler';
import { localDateOf } from '@/lib/dates/localDate';

/** Nobody is late for a day that had passed before this one. */
export function plannedOn({ createdAt }: Pick<Plan, 'createdAt'>): IsoDate {
  return localDateOf(new Date(createdAt));
}
