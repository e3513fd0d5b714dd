import type { Plan } from '@chagok/contract';
import type { Booking } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import { daysText } from './workDays';

export type Site = Pick<Plan, 'name' | 'address' | 'workHours'>;

function newsOf({ dates, toldDates, isTold }: Booking): 'moved' | 'added' | 'removed' {
  if (dates.length === 0) return 'removed';
  return isTold || toldDates.length === 0 ? 'added' : 'moved';
}

function factsOf(booking: Booking, format: Format): { name: string; dates: string; old: string } {
  return {
    name: format.processName(booking),
    dates: daysText(booking.dates, format, booking.visitTime),
    old: daysText(booking.toldDates, format),
  };
}

/** `Mon 10 May → Mon 17 May` */
export function changeLine(booking: Booking, format: Format): string {
  return format.t(`crews.line.${newsOf(booking)}`, factsOf(booking, format));
}

/** Those of the address and the working hours that the plan has. */
export function siteLines({ address, workHours }: Site, { t }: Format): string[] {
  return [
    address && t('crews.address', { address }),
    workHours && t('crews.workHours', { workHours }),
  ].filter(Boolean);
}

/** One message for all of a crew's jobs. */
export function crewMessage(bookings: readonly Booking[], site: Site, format: Format): string {
  const { t } = format;
  const news = bookings.map((it) => t(`crews.message.${newsOf(it)}`, factsOf(it, format)));
  const isComing = bookings.some(({ dates }) => dates.length > 0);
  const closing = t(isComing ? 'crews.message.ask' : 'crews.message.sorry');
  const message = [`[${site.name}]`, ...news, closing].join(' ');
  return [message, ...(isComing ? siteLines(site, format) : [])].join('\n');
}
