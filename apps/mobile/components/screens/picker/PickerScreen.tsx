import type { ScheduledProcess } from '@chagok/contract';
import {
  catalogue,
  editSchedule,
  hasDetails,
  pickedProcess,
  stages,
  type StarterSet,
  starterSets,
} from '@chagok/scheduler';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, chipRow } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { RemoveProcessSheet } from '../process/RemoveProcessSheet';
import { pickEdits, type Ticks } from './pickEdits';
import { PickerPreview } from './PickerPreview';
import { PickerRow } from './PickerRow';

export function PickerScreen(): ReactNode {
  const { t, text } = useFormat();
  const { plan, schedule, calendar } = useScheduleView();
  const [ticks, setTicks] = useState<Ticks>({});
  const [unticking, setUnticking] = useState<ScheduledProcess | null>(null);
  const previewEdits = pickEdits(schedule, ticks, (code) => code);
  const preview = editSchedule(schedule, previewEdits, calendar);
  const { guardSheet, allowLeaving } = useLeaveGuard(previewEdits.length > 0);

  const pickedFor = (code: string): ScheduledProcess | undefined =>
    pickedProcess(schedule.processes, code);
  const isTicked = (code: string): boolean => ticks[code] ?? pickedFor(code) !== undefined;
  const setTicked = (codes: readonly string[], ticked: boolean): void =>
    setTicks((before) => ({
      ...before,
      ...Object.fromEntries(codes.map((code) => [code, ticked])),
    }));

  const tick = (code: string, ticked: boolean): void => {
    const picked = pickedFor(code);
    if (!ticked && picked && hasDetails(picked)) setUnticking(picked);
    else setTicked([code], ticked);
  };

  // A second tap takes a set's ticks back, but never removes what the schedule already has.
  const toggleSet = (codes: readonly string[]): void => {
    if (!codes.every(isTicked)) return setTicked(codes, true);
    setTicked(
      codes.filter((code) => !pickedFor(code)),
      false,
    );
  };

  const arrange = async (): Promise<void> => {
    if (
      !(await stepSchedule(
        plan.id,
        pickEdits(schedule, ticks, () => randomUUID()),
      ))
    )
      return;
    allowLeaving();
    router.dismissTo(planRoute(plan.id, 'schedule'));
  };

  return (
    <Screen
      title={t('picker.title')}
      back={planRoute(plan.id, 'schedule')}
      footer={
        <>
          <PickerPreview schedule={preview} />
          <Button
            label={t('picker.arrange')}
            disabled={preview.processes.length + schedule.processes.length === 0}
            onPress={() => void arrange()}
          />
        </>
      }
    >
      <Section title={t('picker.starters')}>
        <View style={chipRow}>
          {(Object.keys(starterSets) as StarterSet[]).map((set) => (
            <Chip
              key={set}
              label={t(`picker.set.${set}`)}
              selected={starterSets[set].every(isTicked)}
              onPress={() => toggleSet(starterSets[set])}
            />
          ))}
        </View>
        <Text variant="detail" ink="secondary">
          {t('picker.typical')}
        </Text>
      </Section>
      {stages.map((stage) => (
        <Section key={stage.code} title={text(stage.name)}>
          <View>
            {catalogue
              .filter((entry) => entry.stage === stage.code)
              .map((entry) => (
                <PickerRow
                  key={entry.code}
                  entry={entry}
                  areaM2={schedule.areaM2}
                  ticked={isTicked(entry.code)}
                  onTick={tick}
                />
              ))}
          </View>
        </Section>
      ))}
      {unticking ? (
        <RemoveProcessSheet
          process={unticking}
          onClose={() => setUnticking(null)}
          onConfirm={() => {
            setTicked([unticking.code], false);
            setUnticking(null);
          }}
        />
      ) : null}
      {guardSheet}
    </Screen>
  );
}
