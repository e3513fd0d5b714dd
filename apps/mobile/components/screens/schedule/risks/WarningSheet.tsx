import { fixAll, groupRisks, type PinFix } from '@chagok/scheduler';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { View } from '@/components/ui/View';
import { pinHaptic } from '@/lib/feedback/pinHaptic';
import { useFormat } from '@/lib/i18n/useFormat';
import { processRoute } from '@/lib/plan/planRoutes';
import { stepSchedule } from '@/lib/schedule/scheduleActions';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { FlexibleOffer } from '../arrangement/FlexibleOffer';
import { FewestCallsLink } from '../offers/FewestCallsLink';
import { RiskCard } from './RiskCard';

interface Props {
  view: ScheduleView;
  onClose: () => void;
  /** Absent when the sheet is opened to look rather than by Save. */
  onSave?: () => void;
}

function FixList({ fixes }: { fixes: PinFix[] }): ReactNode {
  const { t, date, processName } = useFormat();
  return (
    <Section title={t('risks.fixed', { count: fixes.length })}>
      <View>
        {fixes.map(({ process, date: pinned }) => (
          <Row
            key={process.id}
            title={processName(process)}
            detail={`${date(process.start)} → ${date(pinned)}`}
          />
        ))}
      </View>
    </Section>
  );
}

export function WarningSheet({ view, onClose, onSave }: Props): ReactNode {
  const { today } = view;
  const { t } = useFormat();
  const planId = view.plan.id;
  const [fixed, setFixed] = useState<PinFix[]>([]);
  const { pins: fixes, edits } = fixAll(view.schedule, view.calendar, today);
  const groups = groupRisks(view.risks);
  const hasNew = groups.some(({ settled }) => !settled);

  const applyFixes = async (): Promise<void> => {
    if (!(await stepSchedule(planId, edits))) return;
    pinHaptic();
    setFixed(fixes);
  };

  const cards = (settled: boolean): ReactNode =>
    groups
      .filter((group) => group.settled === settled)
      .map((group) => (
        <RiskCard
          key={group.cause.type + group.cause.process.id}
          group={group}
          onRestore={(id) => void stepSchedule(planId, [{ type: 'restoreOrder', id }])}
          onFix={(id) => {
            onClose();
            router.push(processRoute(planId, id));
          }}
        />
      ));

  return (
    <Sheet
      title={t('risks.title')}
      onClose={onClose}
      footer={
        <>
          <FewestCallsLink view={view} />
          {fixes.length > 0 ? (
            <Button label={t('risks.fixAll')} onPress={() => void applyFixes()} />
          ) : null}
          <Button
            kind={hasNew ? 'outlined' : 'filled'}
            label={onSave ? t(hasNew ? 'risks.saveAnyway' : 'common.save') : t('common.done')}
            onPress={onSave ?? onClose}
          />
        </>
      }
    >
      <FlexibleOffer view={view} risks={view.risks} />
      {hasNew ? cards(false) : <Banner tone="good" text={t('risks.noneNew')} />}
      {fixed.length > 0 ? <FixList fixes={fixed} /> : null}
      {groups.some(({ settled }) => settled) ? (
        <Section title={t('risks.settled')}>{cards(true)}</Section>
      ) : null}
    </Sheet>
  );
}
