import type { ScheduledProcess } from '@chagok/contract';
import {
  afterEdits,
  catalogue,
  PAPERWORK_CODES,
  pickedProcess,
  stages,
  STARTER_SETS,
} from '@chagok/scheduler';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Chip, chipRow } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { View } from '@/components/ui/View';
import { useJobAccounts } from '@/lib/costs/useJobAccounts';
import { useFormat } from '@/lib/i18n/useFormat';
import { planRoute } from '@/lib/plan/planRoutes';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import { useScheduleView } from '@/lib/schedule/useScheduleView';
import { isWorthAsking, RemoveProcessSheet } from '../process/RemoveProcessSheet';
import { NO_PICKS, pickEdits, toggleSet } from './pickEdits';
import { PickerPreview } from './PickerPreview';
import { PickerRow } from './PickerRow';

export function PickerScreen(): ReactNode {
  const { t, text } = useFormat();
  const view = useScheduleView();
  const { plan, stored, schedule, calendar } = view;
  const accounts = useJobAccounts();
  const [picks, setPicks] = useState(NO_PICKS);
  const [unticking, setUnticking] = useState<ScheduledProcess | null>(null);
  const previewEdits = pickEdits(view, picks, (code) => code);
  const preview = afterEdits(stored, schedule, previewEdits, calendar, view.today);
  const { guardSheet, allowLeaving } = useLeaveGuard(previewEdits.length > 0);
  // Paperwork is on the list of things to do, unless this plan has it as a process.
  const offered = catalogue.filter(
    ({ code }) =>
      !PAPERWORK_CODES.includes(code) ||
      pickedProcess([...stored.processes, ...schedule.processes], code),
  );

  const setTicked = (code: string, ticked: boolean): void =>
    setPicks((before) => ({ ...before, ticks: { ...before.ticks, [code]: ticked } }));

  const tick = (code: string, ticked: boolean): void => {
    const picked = pickedProcess(schedule.processes, code);
    if (!ticked && picked && isWorthAsking(picked, accounts)) setUnticking(picked);
    else setTicked(code, ticked);
  };

  const arrange = async (): Promise<void> => {
    const edits = pickEdits(view, picks, () => randomUUID());
    if (!(await stepSchedule(plan.id, edits))) return;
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
            disabled={preview.processes.length === 0}
            onPress={() => void arrange()}
          />
        </>
      }
    >
      <Section title={t('picker.starters')}>
        <View style={chipRow}>
          {STARTER_SETS.map((set) => (
            <Chip
              key={set}
              label={t(`picker.set.${set}`)}
              selected={picks.sets.includes(set)}
              onPress={() => setPicks((before) => toggleSet(before, set))}
            />
          ))}
        </View>
        <Text variant="detail" ink="secondary">
          {t('picker.typical')} {t('picker.paperwork')}
        </Text>
      </Section>
      {stages.map((stage) => (
        <Section key={stage.code} title={text(stage.name)}>
          <View>
            {offered
              .filter((entry) => entry.stage === stage.code)
              .map((entry) => {
                const process = pickedProcess(preview.processes, entry.code);
                return (
                  <PickerRow
                    key={entry.code}
                    entry={entry}
                    areaM2={schedule.areaM2}
                    workDays={process?.workDays}
                    status={process?.status}
                    pinnedStart={process?.pinnedStart}
                    onTick={tick}
                  />
                );
              })}
          </View>
        </Section>
      ))}
      {unticking ? (
        <RemoveProcessSheet
          process={unticking}
          onClose={() => setUnticking(null)}
          onConfirm={() => {
            setTicked(unticking.code, false);
            setUnticking(null);
          }}
        />
      ) : null}
      {guardSheet}
    </Screen>
  );
}
