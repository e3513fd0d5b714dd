import { PROCESS_STATUSES, type ProcessStatus } from '@chagok/contract';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { useReport } from '../schedule/useReport';
import type { ProcessProps } from './processProps';

/** Records the status on the dates shown, then offers today as the real date if that was another. */
export function StatusControl({ process, view }: ProcessProps): ReactNode {
  const { today } = view;
  const { t, date } = useFormat();
  const { status } = process;
  const [justMarked, setJustMarked] = useState(false);
  const planned = status === 'done' ? process.end : process.start;
  const { report, question } = useReport(process, view);

  const mark = (marked: ProcessStatus): void => {
    setJustMarked(true);
    report({ type: 'asPlanned', status: marked });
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
              report({ type: status === 'done' ? 'finishedOn' : 'startedOn', date: today })
            }
          />
        </Banner>
      ) : null}
      {question}
    </View>
  );
}
