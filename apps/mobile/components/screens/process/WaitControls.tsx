import { LIMITS } from '@chagok/contract';
import { catalogueEntry, type Wait } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/ChoiceField';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import { waitLength, waitText } from '@/lib/schedule/wording';
import { DaysField } from './DaysField';
import type { ProcessProps } from './processProps';

const COUNTINGS = ['calendar', 'work'] as const;

export function WaitControls({ process, view }: ProcessProps): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { id, waitDays, waitIsCalendar } = process;
  const typical = catalogueEntry(process.code);
  const setWait = (wait: Partial<Wait> | null): Promise<boolean> =>
    stepSchedule(view.plan.id, [{ type: 'wait', id, wait }]);
  return (
    <View style={layout.stack}>
      <DaysField
        label={t('process.wait.days')}
        hint={waitDays > 0 ? waitText(process, format) : t('process.wait.none')}
        days={waitDays}
        min={0}
        max={LIMITS.waitDays}
        onChange={(days) => setWait({ waitDays: days })}
      />
      {process.waitEdited && typical ? (
        <Button
          kind="text"
          label={t('process.wait.typical', { length: waitLength(typical, format) })}
          onPress={() => void setWait(null)}
        />
      ) : null}
      {waitDays > 0 ? (
        <ChoiceField
          label={t('process.wait.counting')}
          options={COUNTINGS}
          labelOf={(counting) => t(`process.wait.${counting}`)}
          value={waitIsCalendar ? 'calendar' : 'work'}
          onChange={(counting) => void setWait({ waitIsCalendar: counting === 'calendar' })}
        />
      ) : null}
    </View>
  );
}
