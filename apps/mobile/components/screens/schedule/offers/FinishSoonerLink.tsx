import { finishSooner } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { size, typography } from '@/constants/theme';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { useSearch } from '@/lib/schedule/useSearch';
import { FinishSoonerSheet, missedMoveIn } from './FinishSoonerSheet';
import { OfferLink } from './OfferLink';

/** Says how many days can be saved. It stands beside a heading, and adds no height to it. */
export function FinishSoonerLink({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const found = useSearch(view, finishSooner);
  if (!found) return null;
  const count = found.result.at(-1)?.daysSaved;
  const canStillHurry =
    missedMoveIn(view) && view.schedule.processes.some(({ status }) => status === 'todo');
  const text = count
    ? t('offers.sooner.link', { count })
    : canStillHurry && t('offers.sooner.whyLate');

  return (
    <>
      {text ? (
        <OfferLink
          text={text}
          accessibilityLabel={t('offers.sooner.linkLabel', { text })}
          style={styles.link}
          onPress={() => setIsOpen(true)}
        />
      ) : null}
      {isOpen ? (
        <FinishSoonerSheet view={view} found={found} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  // It comes a moment after the rest, and must not push a row from under a finger.
  link: { marginVertical: (typography.heading.lineHeight - size.touch) / 2 },
});
