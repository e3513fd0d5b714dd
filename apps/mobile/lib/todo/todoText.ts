import type { Todo } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';

export function todoTitle(todo: Todo, format: Format): string {
  const { t } = format;
  if (todo.kind === 'paperwork') return t(`todo.paperwork.${todo.step}`);
  if (todo.kind === 'task') return format.text(todo.task);
  const name = format.processName(todo.process);
  if (todo.kind !== 'payment') return t(`todo.${todo.kind}`, { name });
  const { label, amountKrw } = todo.payment;
  return t('todo.payment', { name: `${name} ${label}`.trim(), amount: format.krw(amountKrw) });
}

/** What it is for. */
export function todoReason(todo: Todo, format: Format): string | null {
  const { t, date } = format;
  if (todo.kind === 'paperwork') return t('todo.beforeWork');
  if (todo.kind === 'task') return format.processName(todo.process);
  if (todo.kind === 'payment') return null;
  const { orderedOn, start } = todo.process;
  return orderedOn
    ? t('todo.orderedOn', { date: date(orderedOn) })
    : t('todo.fittedFrom', { date: date(start) });
}
