import { isNeverSaved, type Plan } from '@chagok/contract';
import { noisyDates, type Schedule, spanOf, type WorkCalendar } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import { listedWaitText } from '@/lib/schedule/wording';
import { type Site, siteLines } from './crewMessage';
import { daysText, inDateOrder, onSiteText } from './workDays';

/** For a group chat, so it holds no prices, phone numbers or notes. */
export function scheduleText(
  plan: Site & Pick<Plan, 'status'>,
  schedule: Schedule,
  calendar: WorkCalendar,
  format: Format,
): string {
  const { t } = format;
  const { processes } = schedule;
  const span = spanOf(processes);
  const noisy = daysText(noisyDates(processes, calendar), format);
  const heading = [
    isNeverSaved(plan) ? t('crews.text.provisional', { name: plan.name }) : plan.name,
    span ? format.span(span.start, span.end) : [],
    siteLines(plan, format),
  ].flat();
  const steps = inDateOrder(processes).flatMap((process, index) => [
    `${index + 1}. ${format.processName(process)}: ${onSiteText(process, calendar, format)}`,
    ...(process.waitDays > 0 ? [`   ${listedWaitText(process, schedule, format)}`] : []),
  ]);
  const notice = noisy ? [t('crews.text.noisy', { dates: noisy })] : [];
  return [heading, steps, notice]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
