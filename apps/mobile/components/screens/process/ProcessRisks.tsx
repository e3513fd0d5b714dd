import { earliestSafeStart } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { pinProcess, stepSchedule } from '@/lib/schedule/scheduleActions';
import { FlexibleOffer } from '../schedule/arrangement/FlexibleOffer';
import { riskCardStyles } from '../schedule/risks/RiskCard';
import { RiskReasons } from '../schedule/risks/RiskReasons';
import type { ProcessProps } from './processProps';

/** What is risky about this process's date or place, with the one tap that clears it. */
export function ProcessRisks({ process, view }: ProcessProps): ReactNode {
  const { today } = view;
  const { t, date, processName } = useFormat();
  const { id } = process;
  const risks = view.risks.filter(
    (risk) =>
      risk.process.id === id || (risk.cause.type === 'order' && risk.cause.process.id === id),
  );
  if (risks.length === 0) return null;

  const moved = risks.find(({ cause }) => cause.type === 'order')?.cause.process;
  const safeDay =
    process.status === 'todo' && risks.some(({ cause }) => cause.type === 'pin')
      ? earliestSafeStart(view.schedule, process, view.calendar, today)
      : null;
  const sharer = risks.find(({ kind }) => kind === 'overlap')?.other;
  const onWeekdays = { worksSaturdays: false, worksDaysOff: false };
  const tone = risks.every(({ settled }) => settled) ? 'settled' : 'fresh';

  return (
    <>
      <View role="status" style={[layout.card, riskCardStyles[tone]]}>
        <RiskReasons risks={risks} />
        {safeDay ? (
          <Button
            kind="outlined"
            label={t('risks.useSafeDay', { date: date(safeDay) })}
            onPress={() => void pinProcess(view.plan.id, id, safeDay)}
          />
        ) : null}
        {moved ? (
          <Button
            kind="outlined"
            label={t('risks.restoreOrder')}
            onPress={() =>
              void stepSchedule(view.plan.id, [{ type: 'restoreOrder', id: moved.id }])
            }
          />
        ) : null}
        {sharer ? (
          <Button
            kind="outlined"
            label={t('site.sharing.allow', { name: processName(sharer) })}
            onPress={() =>
              void stepSchedule(view.plan.id, [
                { type: 'pair', id, otherId: sharer.id, paired: true },
              ])
            }
          />
        ) : null}
        {risks.some(({ cause }) => cause.type === 'crew') ? (
          <Button
            kind="outlined"
            label={t('site.crew.weekdaysOnly')}
            onPress={() =>
              void stepSchedule(view.plan.id, [{ type: 'crew', id, choices: onWeekdays }])
            }
          />
        ) : null}
      </View>
      <FlexibleOffer view={view} risks={risks} />
    </>
  );
}
