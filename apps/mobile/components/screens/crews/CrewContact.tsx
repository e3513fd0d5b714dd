import type { ScheduledProcess } from '@chagok/contract';
import { bookingOf } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import { crewMessage } from '@/lib/crews/crewMessage';
import { hasContact } from '@/lib/crews/crewsOf';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { ContactButtons } from './ContactButtons';
import { KnownCrews } from './KnownCrews';

/** Beneath a process's contact fields: ways to reach the crew, or to take another job's. */
export function CrewContact({ process }: { process: ScheduledProcess }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { plan, calendar, today } = useScheduleView();
  const { processes, calls } = usePlanData();
  // A crew is asked about the stored dates, never about those that a draft is trying out.
  const stored = processes.find(({ id }) => id === process.id) ?? process;
  const booking = bookingOf(stored, calls, calendar, today);
  const told = dotted(
    !booking.isTold && t('crews.notTold'),
    booking.toldOn && t('crews.toldOn', { date: format.date(booking.toldOn) }),
  );
  return (
    <>
      {hasContact(process) ? null : <KnownCrews process={process} />}
      {process.contactPhone ? (
        <ContactButtons
          name={process.contactName || format.processName(process)}
          typedPhone={process.contactPhone}
          message={crewMessage([booking], plan, format)}
        />
      ) : null}
      {told ? (
        <Text variant="detail" ink={booking.isTold ? 'secondary' : 'caution'}>
          {told}
        </Text>
      ) : null}
    </>
  );
}
