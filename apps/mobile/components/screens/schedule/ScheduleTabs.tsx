import type { IsoDate } from '@chagok/scheduler';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { layout } from '@/components/ui/layout';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { processRoute } from '@/lib/plan/planRoutes';
import { pinProcess } from '@/lib/schedule/scheduleActions';
import { BarsTab } from './bars/BarsTab';
import { CalendarTab } from './calendar/CalendarTab';
import { TabPanel } from './TabPanel';
import type { TabProps } from './tabProps';
import { TimelineTab } from './timeline/TimelineTab';

const TABS = ['timeline', 'calendar', 'bars'] as const;
const VIEWS = { timeline: TimelineTab, calendar: CalendarTab, bars: BarsTab };

export function ScheduleTabs({ view }: Pick<TabProps, 'view'>): ReactNode {
  const { t } = useFormat();
  const [tab, setTab] = useState<(typeof TABS)[number]>('timeline');
  const planId = view.plan.id;
  const open = (id: string): void => router.push(processRoute(planId, id));
  const pin = (id: string, date: IsoDate): Promise<boolean> => pinProcess(planId, id, date);

  return (
    <>
      <UnderlineTabs
        tabs={TABS}
        labelOf={(name) => t(`schedule.tab.${name}`)}
        active={tab}
        onChange={setTab}
      />
      <View style={layout.fill}>
        {TABS.map((name) => (
          <TabPanel
            key={name}
            content={VIEWS[name]}
            active={name === tab}
            view={view}
            onOpen={open}
            onPin={pin}
          />
        ))}
      </View>
    </>
  );
}
