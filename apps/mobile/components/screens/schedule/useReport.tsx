import type { ScheduledProcess } from '@chagok/contract';
import { cureEntered, type Report, type Risk } from '@chagok/scheduler';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useFormat } from '@/lib/i18n/useFormat';
import { reportProgress } from '@/lib/schedule/reportProgress';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { riskReason } from '@/lib/schedule/wording';

/** Records what happened on site. A start inside a cure is first asked about, in `question`. */
export function useReport(
  process: ScheduledProcess,
  { plan, schedule, calendar, today }: ScheduleView,
): { report: (what: Report) => void; question: ReactNode } {
  const format = useFormat();
  const { t } = format;
  const [asked, setAsked] = useState<{ what: Report; risk: Risk } | null>(null);
  const record = (what: Report): void => void reportProgress(plan.id, process, what, format);

  return {
    report(what) {
      const risk = cureEntered(schedule, process, what, calendar, today);
      if (risk) setAsked({ what, risk });
      else record(what);
    },
    question: asked && (
      <ConfirmSheet
        title={t('risks.inCure.title')}
        message={[
          riskReason(asked.risk, format),
          ...(asked.risk.other.status === 'doing'
            ? [t('risks.inCure.unfinished', { other: format.processName(asked.risk.other) })]
            : []),
        ].join('\n\n')}
        confirmLabel={t('risks.inCure.confirm')}
        onClose={() => setAsked(null)}
        onConfirm={() => {
          setAsked(null);
          record(asked.what);
        }}
      />
    ),
  };
}
