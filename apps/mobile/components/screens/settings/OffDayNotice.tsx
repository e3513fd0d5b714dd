import type { OffDay } from '@chagok/contract';
import { needsReviewForDaysOff } from '@chagok/scheduler';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useToday } from '@/lib/dates/useToday';
import { useFormat } from '@/lib/i18n/useFormat';
import { calendarOf } from '@/lib/schedule/namedCalendar';
import type { PlanData } from '@/lib/store/accountData';

interface Props {
  data: PlanData;
  offDays: readonly OffDay[];
}

/** Says so if the off days would move a plan's dates, or fall on a pin, which stays. */
export function OffDayNotice({ data, offDays }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { id, name } = data.plan;
  const calendar = calendarOf(offDays);
  const today = useToday();
  const lines: string[] = data.processes
    .filter(
      ({ status, pinnedStart }) =>
        status === 'todo' && offDays.some(({ date }) => date === pinnedStart),
    )
    .map((process) =>
      t('settings.offDays.pinned', {
        name,
        process: format.processName(process),
        date: format.date(process.start),
      }),
    );
  if (needsReviewForDaysOff(data.plan, data.processes, calendar, today))
    lines.push(t('settings.offDays.needsReview', { name }));
  if (lines.length === 0) return null;

  return (
    <Banner tone="caution" text={lines.join('\n')}>
      <Button
        kind="outlined"
        label={t('settings.offDays.review')}
        accessibilityLabel={t('settings.offDays.reviewOne', { name })}
        onPress={() => router.push(`/plan/${id}/schedule`)}
      />
    </Banner>
  );
}
