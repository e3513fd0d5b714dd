import type { ScheduledProcess } from '@chagok/contract';
import { catalogue } from '@chagok/scheduler';
import { processColors } from '@/constants/theme';

/** Follows the trade, or own work's id, so that reordering or picking more never changes it. */
export function processColor({ code, id }: Pick<ScheduledProcess, 'code' | 'id'>): string {
  const tradeIndex = catalogue.findIndex((entry) => entry.code === code);
  const index = tradeIndex >= 0 ? tradeIndex : parseInt(id.slice(0, 4), 16);
  return processColors[index % processColors.length] ?? processColors[0];
}
