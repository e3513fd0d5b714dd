import { catalogueEntry, inTheWay } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { useSearch } from '@/lib/schedule/useSearch';

/** Says why no offer makes the move-in date, and what would. */
export function InTheWayBanner({
  view,
  moveInDate,
}: {
  view: ScheduleView;
  moveInDate: string;
}): ReactNode {
  const { t, date, processName } = useFormat();
  const { holdups = [], readyWithout } = useSearch(view, inTheWay)?.result ?? {};
  const outlook =
    readyWithout && (readyWithout > moveInDate ? 'work' : holdups.length > 0 && 'without');
  return (
    <Banner tone="caution" text={t('offers.inTheWay.title', { date: date(moveInDate) })}>
      {holdups.map(({ cause, process }) => (
        <Text key={process.id} variant="detail">
          {t(`offers.inTheWay.${cause}`, {
            name: processName(process),
            date: date(process.start),
            days: t('common.days', { count: catalogueEntry(process.code)?.orderLeadDays ?? 0 }),
          })}
        </Text>
      ))}
      {outlook ? (
        <Text variant="detail">
          {t(`offers.inTheWay.${outlook}`, { date: date(readyWithout) })}
        </Text>
      ) : null}
    </Banner>
  );
}
