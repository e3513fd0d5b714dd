import { holidayYears, needsReview, spanOf } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { useLagging } from '@/lib/feedback/useLagging';
import { useFormat } from '@/lib/i18n/useFormat';
import { reviewSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { useIsRefusedPlan } from '@/lib/sync/useDeviceState';
import { WarningSheet } from '../risks/WarningSheet';

function HolidayNotice({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useFormat();
  const span = spanOf(view.schedule.processes);
  if (!span) return null;
  const { first, last, lastGazetted } = holidayYears;
  const firstYear = parseInt(span.start, 10);
  const lastYear = parseInt(span.waitUntil, 10);
  if (lastYear > last || firstYear < first) {
    return <Banner tone="caution" text={t('schedule.beyondHolidays', { first, last })} />;
  }
  return lastYear > lastGazetted ? (
    <Banner text={t('schedule.projectedHolidays', { lastGazetted })} />
  ) : null;
}

function ReviewNotice({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useFormat();
  const { plan, draft, schedule, calendar, today } = view;
  // In order, a draft has already arranged everything again.
  const mayBeOutdated = !draft.change || schedule.arrangement === 'flexible';
  if (!mayBeOutdated || !needsReview(schedule, calendar, today)) return null;
  return (
    <Banner tone="caution" text={t('schedule.review.needed')}>
      <Button
        kind="outlined"
        label={t('schedule.review.open')}
        onPress={() => void reviewSchedule(plan.id)}
      />
    </Banner>
  );
}

export function ScheduleNotices({ view }: { view: ScheduleView }): ReactNode {
  const { t } = useFormat();
  const { plan, risks } = view;
  const [showingRisks, setShowingRisks] = useState(false);
  const refused = useIsRefusedPlan(plan.id);
  // Looking for outdated dates arranges the whole plan once more, and seldom finds any.
  const lagging = useLagging(view);
  const newRisks = risks.filter(({ settled }) => !settled).length;

  return (
    <>
      {refused ? <Banner tone="caution" text={t('plans.refused')} /> : null}
      <ReviewNotice view={lagging} />
      {risks.length > 0 ? (
        <Touchable onPress={() => setShowingRisks(true)}>
          <Banner
            tone={newRisks > 0 ? 'caution' : 'neutral'}
            text={
              newRisks > 0
                ? t('risks.count', { count: newRisks })
                : t('risks.settledCount', { count: risks.length })
            }
          />
        </Touchable>
      ) : null}
      <HolidayNotice view={view} />
      {showingRisks ? <WarningSheet view={view} onClose={() => setShowingRisks(false)} /> : null}
    </>
  );
}
