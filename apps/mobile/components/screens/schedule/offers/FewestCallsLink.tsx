import { isNeverSaved } from '@chagok/contract';
import { fewestCalls, type Repairs } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import type { Format } from '@/lib/i18n/format';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { useSearch } from '@/lib/schedule/useSearch';
import { FewestCallsSheet } from './FewestCallsSheet';
import { OfferLink } from './OfferLink';

function gainOf(repairs: Repairs, { t }: Format): string {
  const count = repairs.fewestCalls.moves.length;
  const pushed = repairs.plainPush.moves.length;
  if (count === pushed) return t('offers.calls.linkSooner');
  return t(count > 0 ? 'offers.calls.link' : 'offers.calls.linkNone', { count, pushed });
}

function Link({ view }: { view: ScheduleView }): ReactNode {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const found = useSearch(view, fewestCalls);
  return (
    <>
      {found?.result ? (
        <OfferLink text={gainOf(found.result, format)} onPress={() => setIsOpen(true)} />
      ) : null}
      {found && isOpen ? (
        <FewestCallsSheet view={view} found={found} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}

/** After a slip, leads to a repair with fewer calls than the plain push. Otherwise it is nothing. */
export function FewestCallsLink({ view }: { view: ScheduleView }): ReactNode {
  const mayHaveSlipped = view.draft.change !== null || view.risks.some(({ settled }) => !settled);
  // No crew knows the dates of a plan that was never saved.
  return mayHaveSlipped && !isNeverSaved(view.plan) ? <Link view={view} /> : null;
}
