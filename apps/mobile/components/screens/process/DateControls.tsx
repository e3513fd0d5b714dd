import { LIMITS } from '@chagok/contract';
import { catalogueEntry } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { pinNotes } from '@/lib/schedule/pinNotes';
import { reportProgress } from '@/lib/schedule/reportProgress';
import { pinProcess, stepSchedule } from '@/lib/schedule/scheduleActions';
import { DaysField } from './DaysField';
import type { ProcessProps } from './processProps';
import { ProcessRisks } from './ProcessRisks';

function RealDateField({
  process,
  view,
  type,
}: ProcessProps & { type: 'startedOn' | 'finishedOn' }): ReactNode {
  const format = useFormat();
  const isStart = type === 'startedOn';
  return (
    <DateField
      label={format.t(isStart ? 'process.realStart' : 'process.realEnd')}
      value={isStart ? process.start : process.end}
      onChange={(date) => void reportProgress(view.plan.id, process, { type, date }, format)}
    />
  );
}

function PinField({ process, view }: ProcessProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { id, start, pinnedStart } = process;
  const planId = view.plan.id;
  return (
    <View style={layout.stack}>
      <DateField
        label={t('process.pin')}
        hint={pinnedStart ? undefined : t('process.pinHint')}
        value={pinnedStart}
        suggested={start}
        onChange={(date) => void pinProcess(planId, id, date)}
      />
      {pinNotes(process, view, format).map((note) => (
        <Banner key={note} tone="caution" text={note} />
      ))}
      <Button
        kind="outlined"
        icon={pinnedStart ? 'close' : 'pin-outline'}
        label={
          pinnedStart ? t('process.unpin') : t('process.pinHere', { date: format.date(start) })
        }
        onPress={() =>
          void (pinnedStart
            ? stepSchedule(planId, [{ type: 'pin', id, date: null }])
            : pinProcess(planId, id, start))
        }
      />
    </View>
  );
}

function WorkDaysField({ process, view }: ProcessProps): ReactNode {
  const { t } = useFormat();
  const { id } = process;
  const planId = view.plan.id;
  const setWorkDays = (workDays: number | null): Promise<boolean> =>
    stepSchedule(planId, [{ type: 'workDays', id, workDays }]);

  return (
    <View>
      <DaysField
        label={t('process.workDays')}
        days={process.workDays}
        min={1}
        max={LIMITS.workDays}
        onChange={setWorkDays}
      />
      {process.workDaysEdited && catalogueEntry(process.code) ? (
        <Button
          kind="text"
          label={t('process.typicalDays')}
          onPress={() => void setWorkDays(null)}
        />
      ) : null}
    </View>
  );
}

export function DateControls(props: ProcessProps): ReactNode {
  const { status } = props.process;
  return (
    <>
      {status === 'todo' ? <PinField {...props} /> : <RealDateField {...props} type="startedOn" />}
      <ProcessRisks {...props} />
      {status === 'done' ? (
        <RealDateField {...props} type="finishedOn" />
      ) : (
        <WorkDaysField {...props} />
      )}
    </>
  );
}
