import type { Todo } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';

export function todoTitle(todo: Todo, format: Format): string {
  const { t } = format;
  if (todo.kind === 'paperwork') return t(`todo.paperwork.${todo.step}`);
  if (todo.kind === 'task') return format.text(todo.task);
  const name = format.processName(todo.process);
  if (todo.kind !== 'payment') return t(`todo.${todo.kind}`, { name });
  const { label, amountKrw } = todo.payment;
  return t('todo.payment', {
    name: label ? `${name} (${label})` : name,
    amount: format.krw(amountKrw),
  });
}

/** What it is for. */
export function todoReason(todo: Todo, format: Format): string | null {
  const { t, date } = format;
  if (todo.kind === 'paperwork') return t('todo.beforeWork');
  if (todo.kind === 'task') return format.processName(todo.process);
  if (todo.kind === 'payment') return null;
  return t('todo.fittedFrom', { date: date(todo.process.start) });
}

/** `By Mon 8 Mar` for a deadline, and the day itself for a task or for what is settled. */
export function todoDay(todo: Todo, { t, date }: Format): string {
  const orderedOn = todo.kind === 'order' && todo.process.orderedOn;
  if (orderedOn) return t('todo.orderedOn', { date: date(orderedOn) });
  const isDeadline = todo.kind !== 'task' && !(todo.kind === 'payment' && todo.isDone);
  return isDeadline ? t('todo.by', { date: date(todo.date) }) : date(todo.date);
}
