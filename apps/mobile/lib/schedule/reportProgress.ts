import type { ScheduledProcess } from '@chagok/contract';
import type { Report } from '@chagok/scheduler';
import { randomUUID } from 'expo-crypto';
import { showUndoToast } from '@/lib/feedback/toast';
import type { Format } from '@/lib/i18n/format';
import { commitToPlan } from './commitToPlan';
import { type Recorded, reportCommit, takeBackCommit } from './factCommits';

function recordedText(name: string, { after }: Recorded, { t, date, range }: Format): string {
  const { status, actualStart, actualEnd } = after;
  return t(`process.recorded.${status}`, {
    name,
    start: actualStart ? date(actualStart) : '',
    dates: actualStart && actualEnd ? range(actualStart, actualEnd) : '',
  });
}

/** Records what happened on site, says what was recorded, and offers the way back. */
export function reportProgress(
  planId: string,
  process: ScheduledProcess,
  report: Report,
  format: Format,
): Promise<boolean> {
  let recorded: Recorded | undefined;
  const offerUndo = (fact: Recorded): number =>
    showUndoToast(recordedText(format.processName(process), fact, format), () =>
      commitToPlan(planId, (data, calendar, today) =>
        takeBackCommit(data, fact, { calendar, today, revision: randomUUID() }),
      ),
    );
  return commitToPlan(
    planId,
    (data, calendar, today) => {
      const result = reportCommit(data, process.id, report, {
        calendar,
        today,
        revision: randomUUID(),
      });
      recorded = result.recorded;
      return result.outcome;
    },
    () => recorded && offerUndo(recorded),
  );
}
