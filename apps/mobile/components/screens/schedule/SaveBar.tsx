import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { Footer } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { View } from '@/components/ui/View';
import { leftToTell } from '@/lib/crews/leftToTell';
import { useFormat } from '@/lib/i18n/useFormat';
import { draftSummary } from '@/lib/schedule/draftSummary';
import { saveSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { planDataOf } from '@/lib/store/accountData';
import { currentAccount } from '@/lib/store/useAccount';
import { TellCrewsSheet } from '../crews/TellCrewsSheet';
import { DiscardSheet } from './DiscardSheet';
import { FewestCallsLink } from './offers/FewestCallsLink';
import { WarningSheet } from './risks/WarningSheet';
import { UndoButtons } from './UndoButtons';

/**
 * Says what is unsaved, and runs a save: warnings first, then who has to be told. With nothing to
 * save, undo or redo, it takes no room.
 */
export function SaveBar({ view }: { view: ScheduleView }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { plan, draft, risks, schedule, today } = view;
  const [sheet, setSheet] = useState<'warnings' | 'discard' | 'crews' | null>(null);
  const [saving, setSaving] = useState(false);
  const closeSheet = (): void => setSheet(null);

  const summary = draftSummary(view, format);
  const hasNewRisks = risks.some(({ settled }) => !settled);
  const neverSaved = plan.status === 'draft';
  const standing = neverSaved ? 'neverSaved' : hasNewRisks ? 'unanswered' : 'nothingUnsaved';
  const canSave = summary !== null || hasNewRisks || (neverSaved && schedule.processes.length > 0);

  const save = async (): Promise<void> => {
    closeSheet();
    setSaving(true);
    const saved = (await saveSchedule(plan.id)) && planDataOf(currentAccount(), plan.id);
    if (saved && leftToTell(saved, view.calendar, today).length > 0) setSheet('crews');
    setSaving(false);
  };

  return (
    <>
      {canSave || draft.undo.length + draft.redo.length > 0 ? (
        <Footer>
          <Text role="status" variant="detail" ink={summary ? 'note' : 'secondary'}>
            {summary ?? t(`schedule.${standing}`)}
          </Text>
          <FewestCallsLink view={view} />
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
        <WarningSheet view={view} onClose={closeSheet} onSave={() => void save()} />
      ) : null}
      {sheet === 'discard' ? <DiscardSheet view={view} onClose={closeSheet} /> : null}
      {sheet === 'crews' ? <TellCrewsSheet view={view} afterSave onClose={closeSheet} /> : null}
    </>
  );
}
