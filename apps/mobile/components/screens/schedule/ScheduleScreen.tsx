import type { IsoDate } from '@chagok/scheduler';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { UnderlineTabs } from '@/components/ui/UnderlineTabs';
import { useToday } from '@/lib/dates/useToday';
import { planRoute, processRoute } from '@/lib/plan/planRoutes';
import { pinProcess } from '@/lib/schedule/scheduleActions';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { ShareScheduleSheet } from '../handover/ShareScheduleSheet';
import { PlanScreen } from '../plan/PlanScreen';
import { BarsTab } from './bars/BarsTab';
import { CalendarTab } from './calendar/CalendarTab';
import { SaveBar } from './SaveBar';
import { TabPanel } from './TabPanel';
import { TimelineTab } from './timeline/TimelineTab';

const TABS = ['timeline', 'calendar', 'bars'] as const;
const VIEWS = { timeline: TimelineTab, calendar: CalendarTab, bars: BarsTab };

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation();
  const view = useScheduleView();
  const today = useToday();
  const [tab, setTab] = useState<(typeof TABS)[number]>('timeline');
  const [sharing, setSharing] = useState(false);
  const planId = view.plan.id;
  const open = (id: string): void => router.push(processRoute(planId, id));
  const pin = (id: string, date: IsoDate): Promise<boolean> => pinProcess(planId, id, date);

  return (
    <PlanScreen
      actions={
        view.stored.processes.length > 0 ? (
          <IconButton
            icon="share-outline"
            label={t('crews.share')}
            onPress={() => setSharing(true)}
          />
        ) : null
      }
    >
      {view.schedule.processes.length > 0 ? (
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
                today={today}
                onOpen={open}
                onPin={pin}
              />
            ))}
          </View>
        </>
      ) : (
        <View style={[layout.page, layout.fill]}>
          <EmptyState title={t('schedule.empty')} hint={t('schedule.emptyHint')}>
            <Button
              label={t('plans.menu.pick')}
              onPress={() => router.push(planRoute(planId, 'pick'))}
            />
          </EmptyState>
        </View>
      )}
      <SaveBar view={view} today={today} />
      {sharing ? <ShareScheduleSheet view={view} onClose={() => setSharing(false)} /> : null}
    </PlanScreen>
  );
}
