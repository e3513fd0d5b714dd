import { hasDetails, type IsoDate } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { layout } from '@/components/ui/layout';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type CrewChange, crewChanges } from '@/lib/crews/crewChanges';
import { useFormat } from '@/lib/i18n/useFormat';
import { draftSummary } from '@/lib/schedule/draftSummary';
import { discardDraft, saveSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { TellCrewsSheet } from './crews/TellCrewsSheet';
import { WarningSheet } from './risks/WarningSheet';
import { UndoButtons } from './UndoButtons';

function DiscardSheet({ view, onClose }: { view: ScheduleView; onClose: () => void }): ReactNode {
  const { t, processName } = useFormat();
  const names = (view.draft.change?.added ?? []).filter(hasDetails).map(processName).join(', ');
  return (
    <ConfirmSheet
      title={t('schedule.discard.title')}
      message={names ? t('schedule.discard.withDetails', { names }) : t('schedule.discard.message')}
      confirmLabel={t('common.discard')}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        void discardDraft(view.plan.id);
      }}
    />
  );
}

/**
 * Says what is unsaved, and runs a save: warnings first, then who has to be told. With nothing to
 * save, undo or redo, it takes no room.
 */
export function SaveBar({ view, today }: { view: ScheduleView; today: IsoDate }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { plan, draft, risks, stored, schedule } = view;
  const [sheet, setSheet] = useState<'warnings' | 'discard' | null>(null);
  const [toTell, setToTell] = useState<CrewChange[]>([]);
  const [saving, setSaving] = useState(false);
  const closeSheet = (): void => setSheet(null);

  const summary = draftSummary(view, format);
  const hasNewRisks = risks.some(({ settled }) => !settled);
  const neverSaved = plan.status === 'draft';
  const canSave = summary !== null || hasNewRisks || (neverSaved && schedule.processes.length > 0);

  const save = async (): Promise<void> => {
    const changes = neverSaved ? [] : crewChanges(stored, schedule);
    closeSheet();
    setSaving(true);
    if (await saveSchedule(plan.id)) setToTell(changes);
    setSaving(false);
  };

  return (
    <>
      {canSave || draft.undo.length + draft.redo.length > 0 ? (
        <Footer>
          <Text role="status" variant="detail" ink={summary ? 'note' : 'secondary'}>
            {summary ?? t(neverSaved ? 'schedule.neverSaved' : 'schedule.nothingUnsaved')}
          </Text>
          <View style={layout.wrap}>
            <UndoButtons view={view} />
            {summary ? (
              <Button
                kind="outlined"
                label={t('common.discard')}
                onPress={() => setSheet('discard')}
              />
            ) : null}
            {canSave ? (
              <Button
                label={t('common.save')}
                disabled={saving}
                style={layout.grow}
                onPress={() => (hasNewRisks ? setSheet('warnings') : void save())}
              />
            ) : null}
          </View>
        </Footer>
      ) : null}
      {sheet === 'warnings' ? (
        <WarningSheet view={view} today={today} onClose={closeSheet} onSave={() => void save()} />
      ) : null}
      {sheet === 'discard' ? <DiscardSheet view={view} onClose={closeSheet} /> : null}
      {toTell.length > 0 ? (
        <TellCrewsSheet planName={plan.name} changes={toTell} onClose={() => setToTell([])} />
      ) : null}
    </>
  );
}
