import type { ScheduledProcess } from '@chagok/contract';
import { bookingOf } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Chip, chipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { crewMessage } from '@/lib/crews/crewMessage';
import { type Crew, crewsOf, hasContact } from '@/lib/crews/crewsOf';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import { saveDetails } from '@/lib/schedule/scheduleActions';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { ContactButtons } from './ContactButtons';

const FIRST_SHOWN = 3;

interface Props {
  process: ScheduledProcess;
}

/** The plan's other crews, the same trade's first, so that a contact is typed only once. */
function KnownCrews({ process }: Props): ReactNode {
  const { t, shortName } = useFormat();
  const { plan, schedule } = useScheduleView();
  const [open, setOpen] = useState(false);
  const isSameTrade = ({ jobs }: Crew<ScheduledProcess>): boolean =>
    jobs.some(({ code }) => code === process.code);
  const crews = crewsOf(schedule.processes.filter(hasContact)).sort(
    (first, second) => Number(isSameTrade(second)) - Number(isSameTrade(first)),
  );
  if (crews.length === 0) return null;
  const shown = open || crews.length <= FIRST_SHOWN + 1 ? crews : crews.slice(0, FIRST_SHOWN);
  return (
    <View>
      <Text variant="label" ink="secondary">
        {t('crews.sameCrew')}
      </Text>
      <View style={chipRow}>
        {shown.map(({ jobs, ...contact }) => (
          <Chip
            key={jobs[0]?.id}
            label={dotted([...new Set(jobs.map(shortName))].join(', '), contact.contactName)}
            onPress={() => void saveDetails(plan.id, process.id, contact)}
          />
        ))}
        {shown.length < crews.length ? (
          <Chip
            label={t('crews.moreCrews', { count: crews.length - shown.length })}
            onPress={() => setOpen(true)}
          />
        ) : null}
      </View>
    </View>
  );
}

/** Beneath a process's contact fields: ways to reach the crew, or to take another job's. */
export function CrewContact({ process }: Props): ReactNode {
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
