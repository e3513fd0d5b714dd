import type { ScheduledProcess } from '@chagok/contract';
import { arePaired, isShort, isStarted, sameDayEdits } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { View } from '@/components/ui/View';
import { typedTimeOrNull } from '@/lib/forms/typedSchemas';
import { useAutoSave } from '@/lib/forms/useAutoSave';
import { useFormat } from '@/lib/i18n/useFormat';
import { saveDetails, stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ProcessProps } from '../processProps';
import { ChosenRow } from './ChosenRow';

const SHARING = ['usual', 'short', 'alone'] as const;

function VisitTimeField({ process, view }: ProcessProps): ReactNode {
  const { t } = useFormat();
  const { field } = useAutoSave({
    stored: process.visitTime,
    toText: (time) => time ?? '',
    schema: typedTimeOrNull(t),
    save: (visitTime) => saveDetails(view.plan.id, process.id, { visitTime }),
  });
  return <TextField {...field} label={t('site.sharing.time')} hint={t('site.sharing.timeHint')} />;
}

function SameDayButton({ process, view }: ProcessProps): ReactNode {
  const { t, range, processName } = useFormat();
  const [isOpen, setOpen] = useState(false);
  const { plan, schedule, calendar, today } = view;
  const others = schedule.processes.filter(
    (it) => it !== process && it.status !== 'done' && it.end >= today,
  );
  if (isStarted(process) || others.length === 0) return null;

  const join = (other: ScheduledProcess): void => {
    setOpen(false);
    void stepSchedule(plan.id, sameDayEdits(schedule, process, other, calendar, today));
  };
  const title = t('site.sharing.sameDayAs');
  return (
    <>
      <Button kind="outlined" label={title} onPress={() => setOpen(true)} />
      {isOpen ? (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Text ink="secondary">
            {t('site.sharing.sameDayHint', { name: processName(process) })}
          </Text>
          <View>
            {others.map((other) => (
              <Row
                key={other.id}
                title={processName(other)}
                detail={range(other.start, other.end)}
                onPress={() => join(other)}
              />
            ))}
          </View>
        </Sheet>
      ) : null}
    </>
  );
}

export function SharingControls(props: ProcessProps): ReactNode {
  const { t, processName } = useFormat();
  const { process, view } = props;
  const { id, shortVisit, worksAlone } = process;
  const planId = view.plan.id;
  const choose = (sharing: (typeof SHARING)[number]): void => {
    const choices = { shortVisit: sharing === 'short', worksAlone: sharing === 'alone' };
    void stepSchedule(planId, [{ type: 'crew', id, choices }]);
  };
  return (
    <>
      <ChoiceField
        label={t('site.sharing.label')}
        options={SHARING}
        labelOf={(sharing) => t(`site.sharing.${sharing}`)}
        value={shortVisit ? 'short' : worksAlone ? 'alone' : 'usual'}
        onChange={choose}
      />
      {shortVisit ? <Text ink="secondary">{t('site.sharing.shortHint')}</Text> : null}
      {isShort(process) || process.visitTime ? <VisitTimeField {...props} /> : null}
      {view.schedule.processes
        .filter((other) => arePaired(process, other))
        .map((other) => (
          <ChosenRow
            key={other.id}
            what={t('site.sharing.pairedWith', { name: processName(other) })}
            onRemove={() =>
              void stepSchedule(planId, [{ type: 'pair', id, otherId: other.id, paired: false }])
            }
          />
        ))}
      <SameDayButton {...props} />
    </>
  );
}
