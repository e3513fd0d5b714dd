import type { ScheduledProcess } from '@chagok/contract';
import {
  catalogueEntry,
  needs,
  policyOf,
  type Risk,
  type Schedule,
  type Wait,
} from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';

/** `2 days` or `10 work days` */
export function waitLength({ waitDays, waitIsCalendar }: Wait, { t }: Format): string {
  return t(waitIsCalendar ? 'common.days' : 'timeline.waitWorkDays', { count: waitDays });
}

/** `Wallpaper paste dries` */
export function waitSubject(process: ScheduledProcess, format: Format): string {
  const whileWaiting = catalogueEntry(process.code)?.whileWaiting;
  return whileWaiting
    ? format.text(whileWaiting)
    : format.t('schedule.waitAfter', { name: format.processName(process) });
}

/** `Wallpaper paste dries for 2 days; work may follow from Thu 11 Mar` */
export function waitText(process: ScheduledProcess, format: Format): string {
  return format.t('schedule.wait', {
    subject: waitSubject(process, format),
    length: waitLength(process, format),
    date: format.date(process.waitUntil),
  });
}

/** In a list of work: where other trades use the wait, it names the one that has to sit it out. */
export function listedWaitText(
  process: ScheduledProcess,
  schedule: Schedule,
  format: Format,
): string {
  const sitsOut = policyOf(schedule).waitsOf(schedule);
  const later = schedule.processes.filter(({ end }) => end > process.end);
  const isUsed = later.some((it) => it.start < process.waitUntil && !sitsOut(it, process));
  if (!isUsed) return waitText(process, format);
  const held = later.find((it) => sitsOut(it, process));
  return format.t(held ? 'schedule.waitHolds' : 'schedule.waitHoldsNone', {
    subject: waitSubject(process, format),
    length: waitLength(process, format),
    name: held ? format.processName(held) : '',
    date: format.date(process.waitUntil),
  });
}

/** States the requirement and the shortfall. */
export function riskReason(
  { kind, process, other, daysEarly, dates = [] }: Risk,
  format: Format,
): string {
  const { t } = format;
  const facts = {
    name: format.processName(process),
    other: format.processName(other),
    early: t('common.days', { count: daysEarly }),
  };
  if (kind === 'noise')
    return t('risks.noise', { ...facts, dates: dates.map((it) => format.date(it)).join(', ') });
  if (kind === 'overlap') return t('risks.overlap', { ...facts, end: format.date(other.end) });

  if (kind === 'reversed_order') {
    const why = needs(process.code, other.code) && catalogueEntry(process.code)?.orderReason;
    return why
      ? t('risks.reversedNeeded', { ...facts, why: format.text(why) })
      : t('risks.reversed', facts);
  }

  if (other.waitDays === 0) return t('risks.unfinished', facts);
  const waitFor = catalogueEntry(other.code)?.waitFor;
  const length = waitLength(other, format);
  return waitFor
    ? t('risks.shortWait', { ...facts, length, waitFor: format.text(waitFor) })
    : t('risks.shortOwnWait', { ...facts, length });
}
