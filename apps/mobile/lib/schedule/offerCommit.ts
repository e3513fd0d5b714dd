import { type IsoDate, isSameSituation, type Offer, type Situation } from '@chagok/scheduler';
import type { PlanData } from '@/lib/store/accountData';
import type { NamedCalendar } from './namedCalendar';
import { type Outcome, stepCommit } from './scheduleCommits';
import { scheduleViewOf } from './scheduleView';

/** An offer as one undo step, unless anything that it was worked out from has changed since. */
export function offerCommit(
  data: PlanData,
  { offer, foundFor }: { offer: Offer; foundFor: Situation },
  calendar: NamedCalendar,
  revision: string,
  today: IsoDate,
): Outcome {
  return isSameSituation(foundFor, scheduleViewOf(data, calendar, today))
    ? stepCommit(data, offer.edits, calendar, revision, today)
    : { refusal: 'staleOffer' };
}
