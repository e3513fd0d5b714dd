import { LIMITS } from '@chagok/contract';
import { type CrewChoices, type IsoDate, isStarted } from '@chagok/scheduler';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { View } from '@/components/ui/View';
import { useFormat } from '@/lib/i18n/useFormat';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ProcessProps } from '../processProps';
import { ChosenRow } from './ChosenRow';

export function WorkingDays({ process, view }: ProcessProps): ReactNode {
  const { t, date } = useFormat();
  const { id, start, worksSaturdays, worksDaysOff, freeFrom, awayDates } = process;
  const set = (choices: Partial<CrewChoices>): void =>
    void stepSchedule(view.plan.id, [{ type: 'crew', id, choices }]);
  const awayExcept = (day: IsoDate): IsoDate[] => awayDates.filter((it) => it !== day);

  return (
    <>
      <View>
        <SwitchRow
          title={t('site.crew.saturdays')}
          isOn={worksSaturdays}
          onToggle={() => set({ worksSaturdays: !worksSaturdays })}
        />
        {process.pinnedStart ? (
          <SwitchRow
            title={t('site.crew.daysOff')}
            detail={t('site.crew.daysOffHint')}
            isOn={worksDaysOff}
            onToggle={() => set({ worksDaysOff: !worksDaysOff })}
          />
        ) : null}
      </View>
      {isStarted(process) ? null : (
        <View>
          <DateField
            label={t('site.crew.freeFrom')}
            value={freeFrom}
            suggested={start}
            onChange={(day) => set({ freeFrom: day })}
          />
          {freeFrom ? (
            <Button
              kind="text"
              label={t('site.crew.anyDay')}
              onPress={() => set({ freeFrom: null })}
            />
          ) : null}
        </View>
      )}
      <View>
        {awayDates.length < LIMITS.awayDates ? (
          <DateField
            label={t('site.crew.away')}
            value={null}
            suggested={start}
            onChange={(day) => set({ awayDates: [...awayExcept(day), day].sort() })}
          />
        ) : (
          <Banner text={t('site.crew.tooManyAway', LIMITS)} />
        )}
        {awayDates.map((day) => (
          <ChosenRow
            key={day}
            what={t('site.crew.awayOn', { date: date(day) })}
            onRemove={() => set({ awayDates: awayExcept(day) })}
          />
        ))}
      </View>
    </>
  );
}
