import { PROCESS_STATUSES, type ProcessStatus } from '@chagok/contract';
import type { Report } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { layout } from '@/components/ui/layout';
import { useFormat } from '@/lib/i18n/useFormat';
import { reportProgress } from '@/lib/schedule/reportProgress';
import type { ProcessProps } from './processProps';

/** Records the status on the dates shown, then offers today as the real date if that was another. */
export function StatusControl({ process, view, today }: ProcessProps): ReactNode {
  const format = useFormat();
  const { t, date } = format;
  const { status } = process;
  const [justMarked, setJustMarked] = useState(false);
  const planned = status === 'done' ? process.end : process.start;
  const report = (what: Report): Promise<boolean> =>
    reportProgress(view.plan.id, process, what, format);

  const mark = (marked: ProcessStatus): void => {
    setJustMarked(true);
    void report({ type: 'asPlanned', status: marked });
  };

  return (
    <View style={layout.stack}>
      <ChoiceField
        label={t('process.status')}
        options={PROCESS_STATUSES}
        labelOf={(option) => t(`common.status.${option}`)}
        value={status}
        onChange={mark}
      />
      {justMarked && status !== 'todo' && planned !== today ? (
        <Banner text={t(`process.correct.${status}`, { date: date(planned) })}>
          <Button
            kind="outlined"
            label={t(`schedule.now.${status}`)}
            onPress={() =>
              void report({ type: status === 'done' ? 'finishedOn' : 'startedOn', date: today })
            }
          />
        </Banner>
      ) : null}
    </View>
  );
}
