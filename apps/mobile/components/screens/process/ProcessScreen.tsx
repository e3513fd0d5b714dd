import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { AutoSaveScope } from '@/components/ui/AutoSaveScope';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Lagging } from '@/components/ui/Lagging';
import { Screen } from '@/components/ui/Screen';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { UnsavedNote } from '../schedule/UnsavedNote';
import { CrewDaysRow } from './crew/CrewDaysRow';
import { DateControls } from './DateControls';
import { DetailFields } from './DetailFields';
import { OrderAndWaitSheet } from './OrderAndWaitSheet';
import { ProcessTasks } from './ProcessTasks';
import { StatusControl } from './StatusControl';
import { WhyCard } from './WhyCard';

export function ProcessScreen(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { processId } = useLocalSearchParams<{ processId: string }>();
  const view = useScheduleView();
  const [adjusting, setAdjusting] = useState(false);
  const back = planRoute(view.plan.id, 'schedule');
  const process = view.schedule.processes.find(({ id }) => id === processId);

  if (!process) {
    return (
      <Screen title={view.plan.name} back={back}>
        <EmptyState title={t('process.gone')} />
      </Screen>
    );
  }

  const props = { process, view };
  return (
    <AutoSaveScope>
      <Screen
        title={format.processName(process)}
        back={back}
        actions={
          <IconButton
            icon="options-outline"
            label={t('process.adjust')}
            onPress={() => setAdjusting(true)}
          />
        }
        footer={
          <>
            <UnsavedNote view={view} />
            <Button label={t('process.backToSchedule')} onPress={() => goBack(back)} />
          </>
        }
      >
        <WhyCard {...props} />
        <DateControls {...props} />
        <CrewDaysRow {...props} />
        <StatusControl {...props} />
        <DetailFields plan={view.plan} process={process} />
        <Lagging>
          <ProcessTasks {...props} />
        </Lagging>
        <Button
          kind="outlined"
          icon="options-outline"
          label={t('process.adjustMore')}
          onPress={() => setAdjusting(true)}
        />
        {adjusting ? (
          <OrderAndWaitSheet
            {...props}
            onClose={() => setAdjusting(false)}
            onRemoving={() => goBack(back)}
          />
        ) : null}
      </Screen>
    </AutoSaveScope>
  );
}
