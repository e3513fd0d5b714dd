import type { IsoDate } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { Lagging } from '@/components/ui/Lagging';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import type { TabProps } from '../tabProps';
import { agendasOf } from './agenda';
import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';
import { MonthLegend } from './MonthLegend';
import { datesOf, monthOf, nearestWorkMonth } from './months';

export function CalendarTab({ view, onOpen }: TabProps): ReactNode {
  const { today } = view;
  const format = useFormat();
  const { processes } = view.schedule;
  const [month, setMonth] = useState(() => nearestWorkMonth(processes, monthOf(today)));
  const [openDate, setOpenDate] = useState<IsoDate | null>(null);
  const agendas = agendasOf(view, datesOf(month), format);
  const openDay = agendas.find(({ date }) => date === openDate);

  return (
    <>
      <ScrollView refreshControl={<SyncRefreshControl />}>
        <MonthGrid
          month={month}
          agendas={agendas}
          today={today}
          onMonth={setMonth}
          onDay={setOpenDate}
        />
        <View style={layout.page}>
          <Lagging>
            <MonthLegend
              month={month}
              agendas={agendas}
              workMonth={nearestWorkMonth(processes, month)}
              onMonth={setMonth}
              onOpen={onOpen}
            />
          </Lagging>
        </View>
      </ScrollView>
      {openDay ? (
        <DaySheet
          agenda={openDay}
          view={view}
          onClose={() => setOpenDate(null)}
          onOpen={(processId) => {
            setOpenDate(null);
            onOpen(processId);
          }}
        />
      ) : null}
    </>
  );
}
