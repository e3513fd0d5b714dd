import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { waitText } from '@/lib/schedule/wording';
import type { Agenda, Numbered } from './agenda';
import { DayWork } from './DayWork';
import { ProcessRow } from './ProcessRow';

interface Props {
  agenda: Agenda;
  view: ScheduleView;
  onOpen: (processId: string) => void;
  onClose: () => void;
}

export function DaySheet({ agenda, view, onOpen, onClose }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { date, isOff, isMoveIn, work, away, waits, endedWaits, orders } = agenda;
  const offName = agenda.offName ?? t('schedule.weekend');
  const row = ({ process, number }: Numbered, detail: string): ReactNode => (
    <ProcessRow
      key={process.id}
      process={process}
      number={number}
      detail={detail}
      onOpen={onOpen}
    />
  );

  return (
    <Sheet title={format.date(date)} onClose={onClose}>
      {isMoveIn ? <Banner tone="good" icon="home-outline" text={t('calendar.day.moveIn')} /> : null}
      {isOff ? (
        <Banner
          tone="neutral"
          icon="cafe-outline"
          text={work.length > 0 ? t('calendar.day.workOnOffDay', { name: offName }) : offName}
        />
      ) : null}
      {work.map((entry) => (
        <DayWork key={entry.process.id} work={entry} date={date} view={view} onOpen={onOpen} />
      ))}
      {work.length === 0 ? <Text ink="secondary">{t('calendar.day.nothing')}</Text> : null}
      {away.map((entry) => row(entry, t('calendar.day.away')))}
      {waits.length + endedWaits.length > 0 ? (
        <Section title={t('calendar.day.waits')}>
          <View>
            {waits.map((entry) => row(entry, waitText(entry.process, format)))}
            {endedWaits.map((entry) => row(entry, t('calendar.day.waitOver')))}
          </View>
        </Section>
      ) : null}
      {orders.length > 0 ? (
        <Section title={t('calendar.day.orders')}>
          <View>
            {orders.map((entry) =>
              row(entry, t('calendar.day.fitted', { date: format.date(entry.process.start) })),
            )}
          </View>
        </Section>
      ) : null}
    </Sheet>
  );
}
