import type { Booking } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { crewsOf } from '@/lib/crews/crewsOf';
import { leftToTell } from '@/lib/crews/leftToTell';
import { recordCalls } from '@/lib/crews/recordCalls';
import { useFormat } from '@/lib/i18n/useFormat';
import { usePlanData } from '@/lib/plan/usePlanData';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { CrewToTell } from './CrewToTell';

interface Props {
  view: ScheduleView;
  afterSave?: boolean;
  onClose: () => void;
}

export function TellCrewsSheet({ view, afterSave, onClose }: Props): ReactNode {
  const { t } = useFormat();
  const { plan, calendar, today } = view;
  const left = leftToTell(usePlanData(), calendar, today);
  // A crew that is ticked off keeps its place and its old dates, so the tick can be taken back.
  const [listed, setListed] = useState<readonly Booking[]>(left);
  const pending = (job: Booking): Booking | undefined =>
    left.find(({ processId }) => processId === job.processId);
  const jobs = [
    ...listed.map((job) => pending(job) ?? job),
    ...left.filter((job) => !listed.some(({ processId }) => processId === job.processId)),
  ];
  const crews = crewsOf(jobs);
  const leftCount = crewsOf(left).length;

  const setTold = (ofCrew: Booking[], isTold: boolean): void => {
    setListed(jobs);
    const told = ofCrew.map((job) => ({ ...job, toldDates: job.dates, toldOn: today }));
    void recordCalls(plan.id, isTold ? told : ofCrew);
  };

  return (
    <Sheet
      title={t(afterSave ? 'crews.title' : 'crews.listTitle')}
      onClose={onClose}
      footer={
        <View style={layout.wrap}>
          {crews.length > 2 ? (
            <Button
              kind="outlined"
              label={t('crews.tickAll')}
              disabled={leftCount === 0}
              onPress={() => setTold(left, true)}
            />
          ) : null}
          <Button label={t('common.done')} style={layout.grow} onPress={onClose} />
        </View>
      }
    >
      <Text role="status" ink="secondary">
        {leftCount > 0
          ? `${t('crews.left', { count: leftCount })}. ${t('crews.intro')}`
          : t('crews.allTold')}
      </Text>
      {crews.map((crew) => (
        <CrewToTell
          key={crew.jobs[0]?.processId}
          crew={crew}
          site={plan}
          isTold={!crew.jobs.some(pending)}
          onChange={(isTold) => setTold(crew.jobs, isTold)}
        />
      ))}
    </Sheet>
  );
}
