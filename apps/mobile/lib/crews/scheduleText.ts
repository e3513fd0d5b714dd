import type { Plan } from '@chagok/contract';
import { noisyDates, type Schedule, spanOf, type WorkCalendar } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import { waitText } from '@/lib/schedule/wording';

/** For a group chat, so it holds no prices, phone numbers or notes. */
export function scheduleText(
  plan: Pick<Plan, 'name' | 'status'>,
  { processes }: Schedule,
  calendar: WorkCalendar,
  format: Format,
): string {
  const { t } = format;
  const span = spanOf(processes);
  const noisy = noisyDates(processes, calendar).map(format.date);
  const heading = [
    plan.status === 'draft' ? t('crews.text.provisional', { name: plan.name }) : plan.name,
    span ? format.span(span.start, span.end) : [],
  ].flat();
  const steps = processes.flatMap((process, index) => [
    `${index + 1}. ${format.processName(process)}: ${format.range(process.start, process.end)}`,
    ...(process.waitDays > 0 ? [`   ${waitText(process, format)}`] : []),
  ]);
  const notice = noisy.length > 0 ? [t('crews.text.noisy', { dates: noisy.join(', ') })] : [];
  return [heading, steps, notice]
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
