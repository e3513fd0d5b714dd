import type { ScheduledProcess } from '@chagok/contract';

export interface Acceptable {
  kind: string;
  process: ScheduledProcess;
  other: ScheduledProcess;
}

/** Holds both processes' dates, so that acceptance lapses when either of them moves. */
export function acceptanceKey({ kind, process, other }: Acceptable): string {
  const dates = [process, other].flatMap(({ start, end, waitUntil }) => [start, end, waitUntil]);
  return [kind, other.id, ...dates].join(' ');
}

export function isAccepted(warning: Acceptable): boolean {
  return warning.process.acceptedWarnings.includes(acceptanceKey(warning));
}

/** An order is accepted on whatever dates. */
export function isOrderAccepted({ kind, process, other }: Acceptable): boolean {
  return process.acceptedWarnings.some((key) => key.startsWith(`${kind} ${other.id} `));
}
