import { type Risk, vanishesIfFlexible } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

/** Offers the switch beside warnings that a flexible plan would not give. */
export function FlexibleOffer({
  view,
  risks,
}: {
  view: ScheduleView;
  risks: readonly Risk[];
}): ReactNode {
  const { t } = useTranslation();
  if (view.schedule.arrangement === 'flexible') return null;
  if (!risks.some((risk) => !risk.settled && vanishesIfFlexible(risk))) return null;
  return (
    <Banner text={t('site.arrangement.offer')}>
      <Button
        kind="outlined"
        label={t('site.arrangement.switch')}
        onPress={() => void stepSchedule(view.plan.id, [{ type: 'plan', arrangement: 'flexible' }])}
      />
    </Banner>
  );
}
