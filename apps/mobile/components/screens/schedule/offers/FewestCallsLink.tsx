import { isNeverSaved } from '@chagok/contract';
import type { Sliced } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { type CountedRepairs, countedRepairs } from '@/lib/crews/repairCalls';
import type { Format } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { useSearch } from '@/lib/schedule/useSearch';
import { planDataOf } from '@/lib/store/accountData';
import { currentAccount } from '@/lib/store/useAccount';
import { FewestCallsSheet, whomOf } from './FewestCallsSheet';
import { OfferLink } from './OfferLink';

function gainOf({ fewestCalls, plainPush }: CountedRepairs, { t }: Format): string {
  const [count, pushed] = [fewestCalls.callCount, plainPush.callCount];
  if (count === pushed) return t('offers.calls.linkSooner');
  return t(`offers.calls.${whomOf(fewestCalls)}.${count > 0 ? 'link' : 'linkNone'}`, {
    count,
    pushed,
  });
}

function* search(view: ScheduleView): Sliced<CountedRepairs | null> {
  const data = planDataOf(currentAccount(), view.plan.id);
  return data ? yield* countedRepairs(view, data) : null;
}

function Link({ view }: { view: ScheduleView }): ReactNode {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const found = useSearch(view, search);
  return (
    <>
      {found?.result ? (
        <OfferLink text={gainOf(found.result, format)} onPress={() => setIsOpen(true)} />
      ) : null}
      {found && isOpen ? <FewestCallsSheet found={found} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}

/** After a slip, leads to a repair with fewer calls than the plain push. Otherwise it is nothing. */
export function FewestCallsLink({ view }: { view: ScheduleView }): ReactNode {
  const mayHaveSlipped = view.draft.change !== null || view.risks.some(({ settled }) => !settled);
  // No crew knows the dates of a plan that was never saved.
  return mayHaveSlipped && !isNeverSaved(view.plan) ? <Link view={view} /> : null;
}
