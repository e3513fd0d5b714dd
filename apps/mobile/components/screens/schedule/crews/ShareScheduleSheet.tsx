import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { exportCalendar } from '@/lib/crews/exportCalendar';
import { scheduleText } from '@/lib/crews/scheduleText';
import { useFormat } from '@/lib/i18n/useFormat';
import { copyText } from '@/lib/outside/copyText';
import type { ScheduleView } from '@/lib/schedule/scheduleView';

/** Shares stored dates only, so that no crew is told a date that a draft is just trying out. */
export function ShareScheduleSheet({
  view,
  onClose,
}: {
  view: ScheduleView;
  onClose: () => void;
}): ReactNode {
  const format = useFormat();
  const { t } = format;
  const text = scheduleText(view.plan, view.stored, view.calendar, format);
  return (
    <Sheet
      title={t('crews.share')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('crews.copySchedule')} onPress={() => void copyText(text)} />
          <Button
            kind="outlined"
            label={t('crews.exportCalendar')}
            onPress={() => void exportCalendar(view, format)}
          />
        </>
      }
    >
      {view.draft.change ? <Banner tone="caution" text={t('crews.savedOnly')} /> : null}
      <Text selectable>{text}</Text>
    </Sheet>
  );
}
