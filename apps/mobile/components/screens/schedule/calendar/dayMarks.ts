import type { IsoDate } from '@chagok/scheduler';
import type { Format } from '@/lib/i18n/format';
import { processColor } from '@/lib/schedule/processColor';
import { type Agenda, spokenAgenda } from './agenda';

/** What a day's cell draws and no more, so that a cell which looks the same is not drawn again. */
export interface DayMarks extends Pick<Agenda, 'isOff' | 'isMoveIn' | 'isRisky'> {
  date: IsoDate;
  spoken: string;
  isToday: boolean;
  hasOrders: boolean;
  /** A holiday's name, or move-in. */
  caption: string | null;
  trades: { name: string; color: string }[];
  /** How many more trades there are than fit. */
  more: number;
  waitColor: string | null;
}

const MOST_TRADES = 4;

export function dayMarks(agenda: Agenda, today: IsoDate, format: Format): DayMarks {
  const { date, isOff, isMoveIn, isRisky, work, waits, orders } = agenda;
  const named = work.length > MOST_TRADES ? work.slice(0, MOST_TRADES - 1) : work;
  const wait = waits.at(-1);
  return {
    date,
    isOff,
    isMoveIn,
    isRisky,
    spoken: spokenAgenda(agenda, date === today, format),
    isToday: date === today,
    hasOrders: orders.length > 0,
    caption: isMoveIn ? format.t('calendar.moveIn') : agenda.offName,
    trades: named.map(({ process }) => ({
      name: [format.shortName(process), process.visitTime].filter(Boolean).join('\n'),
      color: processColor(process),
    })),
    more: work.length - named.length,
    waitColor: wait ? processColor(wait.process) : null,
  };
}
