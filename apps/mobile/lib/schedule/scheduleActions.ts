import type { ProcessDetails } from '@chagok/contract';
import type { DraftStep, IsoDate, Offer, Situation } from '@chagok/scheduler';
import { randomUUID } from 'expo-crypto';
import { withCalls } from './callWrites';
import { pinHaptic } from '@/lib/feedback/pinHaptic';
import { commitToPlan } from './commitToPlan';
import { offerCommit } from './offerCommit';
import {
  detailsCommit,
  discardCommit,
  reviewCommit,
  saveCommit,
  stepCommit,
} from './scheduleCommits';

export function stepSchedule(planId: string, step: DraftStep): Promise<boolean> {
  return commitToPlan(planId, (data, calendar, today) =>
    stepCommit(data, step, calendar, randomUUID(), today),
  );
}

export async function pinProcess(planId: string, id: string, date: IsoDate): Promise<boolean> {
  const stored = await stepSchedule(planId, [{ type: 'pin', id, date }]);
  if (stored) pinHaptic();
  return stored;
}

export function takeOffer(
  planId: string,
  offer: Offer,
  foundFor: Situation,
  onShown: () => void,
): Promise<boolean> {
  return commitToPlan(
    planId,
    (data, calendar, today) =>
      offerCommit(data, { offer, foundFor }, calendar, randomUUID(), today),
    onShown,
  );
}

export function saveSchedule(planId: string): Promise<boolean> {
  return commitToPlan(planId, (data, calendar, today) => {
    const save = saveCommit(data, calendar, randomUUID(), today);
    return 'refusal' in save ? save : withCalls(save, data, calendar, randomUUID);
  });
}

export function discardDraft(planId: string): Promise<boolean> {
  return commitToPlan(planId, discardCommit);
}

export function reviewSchedule(planId: string): Promise<boolean> {
  return commitToPlan(planId, reviewCommit);
}

export function saveDetails(
  planId: string,
  id: string,
  details: Partial<ProcessDetails>,
): Promise<boolean> {
  return commitToPlan(planId, (data) => detailsCommit(data, id, details));
}
