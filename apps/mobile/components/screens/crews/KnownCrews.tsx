import type { ScheduledProcess } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { Chip, chipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { type Crew, crewsOf, hasContact } from '@/lib/crews/crewsOf';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { saveDetails } from '@/lib/schedule/scheduleActions';
import { useScheduleView } from '@/lib/schedule/useScheduleView';

const FIRST_SHOWN = 3;

/** The plan's other crews, the same trade's first, so that a contact is typed only once. */
export function KnownCrews({ process }: { process: ScheduledProcess }): ReactNode {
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
