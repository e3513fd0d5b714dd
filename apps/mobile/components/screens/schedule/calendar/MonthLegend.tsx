import { holidayYears } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { dotted } from '@/lib/i18n/dotted';
import { useFormat } from '@/lib/i18n/useFormat';
import { type Agenda, processesIn } from './agenda';
import { firstDateOf, type Month, yearOf } from './months';
import { ProcessRow } from './ProcessRow';

interface Props {
  month: Month;
  agendas: readonly Agenda[];
  /** Where to go from a month with no work. */
  workMonth: Month;
  onMonth: (month: Month) => void;
  onOpen: (processId: string) => void;
}

/** What the month's dots stand for, and the names that its cells may have had to cut short. */
export function MonthLegend({ month, agendas, workMonth, onMonth, onOpen }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const entries = processesIn(agendas);
  const namedDays = agendas.filter(({ offName }) => offName);
  const year = yearOf(month);
  const workMonthName = format.pattern(firstDateOf(workMonth), t('calendar.pattern.month'));

  return (
    <>
      {year < holidayYears.first || year > holidayYears.last ? (
        <Banner tone="neutral" text={t('schedule.beyondHolidays', holidayYears)} />
      ) : null}
      {entries.length > 0 ? (
        <Section title={t('calendar.thisMonth')}>
          <View>
            {entries.map(({ process, number }) => (
              <ProcessRow
                key={process.id}
                process={process}
                number={number}
                detail={dotted(
                  format.range(process.start, process.end),
                  process.status !== 'todo' && t(`common.status.${process.status}`),
                )}
                onOpen={onOpen}
              />
            ))}
          </View>
        </Section>
      ) : (
        <EmptyState title={t('calendar.emptyMonth')}>
          {workMonth === month ? null : (
            <Button
              kind="outlined"
              label={t('calendar.goTo', { month: workMonthName })}
              onPress={() => onMonth(workMonth)}
            />
          )}
        </EmptyState>
      )}
      {namedDays.length > 0 ? (
        <Section title={t('calendar.namedDays')}>
          {namedDays.map(({ date, offName }) => (
            <View key={date} style={layout.wrap}>
              <Text>{offName}</Text>
              <Text variant="detail" ink="secondary">
                {format.date(date)}
              </Text>
            </View>
          ))}
        </Section>
      ) : null}
    </>
  );
}
