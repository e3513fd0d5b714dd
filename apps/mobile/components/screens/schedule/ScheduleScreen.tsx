import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { usePlanPart } from '@/lib/plan/usePlanData';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { ShareScheduleSheet } from '../handover/ShareScheduleSheet';
import { PlanScreen } from '../plan/PlanScreen';
import { SaveBar } from './SaveBar';
import { ScheduleTabs } from './ScheduleTabs';
import { StrayPins } from './StrayPins';

function ShareSheet({ onClose }: { onClose: () => void }): ReactNode {
  return <ShareScheduleSheet view={useScheduleView()} onClose={onClose} />;
}

function ShareButton(): ReactNode {
  const { t } = useFormat();
  const hasProcesses = usePlanPart(({ processes }) => processes.length > 0);
  const [sharing, setSharing] = useState(false);
  if (!hasProcesses) return null;
  return (
    <>
      <IconButton icon="share-outline" label={t('crews.share')} onPress={() => setSharing(true)} />
      {sharing ? <ShareSheet onClose={() => setSharing(false)} /> : null}
    </>
  );
}

function Body(): ReactNode {
  const { t } = useFormat();
  const view = useScheduleView();
  return (
    <>
      {view.schedule.processes.length > 0 ? (
        <ScheduleTabs view={view} />
      ) : (
        <View style={[layout.page, layout.fill]}>
          <EmptyState title={t('schedule.empty')} hint={t('schedule.emptyHint')}>
            <Button
              label={t('plans.menu.pick')}
              onPress={() => router.push(planRoute(view.plan.id, 'pick'))}
            />
          </EmptyState>
        </View>
      )}
      <StrayPins view={view} />
      <SaveBar view={view} />
    </>
  );
}

/** Its parts read the schedule themselves, so that an edit does not redraw the frame around them. */
export function ScheduleScreen(): ReactNode {
  return (
    <PlanScreen actions={<ShareButton />}>
      <Body />
    </PlanScreen>
  );
}
