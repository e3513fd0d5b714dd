import { finishSooner, isStarted } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { useSearch } from '@/lib/schedule/useSearch';
import { FinishSoonerSheet, missedMoveIn } from './FinishSoonerSheet';
import { OfferLink, OfferLinkSpace } from './OfferLink';

/** Says how many days can be saved, or leads to why move-in is missed. */
export function FinishSoonerLink({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const found = useSearch(view, finishSooner);
  const unstarted = view.schedule.processes.filter((it) => !isStarted(it));
  const isLate = unstarted.length > 0 && missedMoveIn(view) !== null;
  if (!found) {
    // The answer comes a moment after the rest, and should not push a row from under a finger.
    return isLate || unstarted.some(({ pinnedStart }) => !pinnedStart) ? <OfferLinkSpace /> : null;
  }

  const count = found.result.at(-1)?.daysSaved;
  const text = count ? t('offers.sooner.link', { count }) : isLate && t('offers.sooner.whyLate');
  return (
    <>
      {text ? <OfferLink text={text} onPress={() => setIsOpen(true)} /> : null}
      {isOpen ? <FinishSoonerSheet found={found} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
