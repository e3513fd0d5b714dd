import { type Day, type IsoDate, toDay } from '@chagok/scheduler';
import { colors, tones } from '@/constants/theme';
import type { DayRange } from './geometry';

export interface Marker {
  day: Day;
  label: 'common.today' | 'calendar.moveIn';
  color: string;
}

/** The lines for today and move-in that fall on these days, from left to right. */
export function markersIn(days: DayRange, today: IsoDate, moveIn: IsoDate | null): Marker[] {
  const markers: Marker[] = [{ day: toDay(today), label: 'common.today', color: colors.link }];
  if (moveIn) {
    markers.push({ day: toDay(moveIn), label: 'calendar.moveIn', color: tones.good.text });
  }
  return markers
    .filter(({ day }) => days.first <= day && day <= days.last)
    .sort((first, second) => first.day - second.day);
}
