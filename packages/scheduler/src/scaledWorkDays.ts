import { LIMITS } from '@chagok/contract';
import type { CatalogProcess } from './catalogue';

const TYPICAL_AREA_TENTHS = 840;

/** Works in whole tenths of a m², since 7 × (348 / 84) comes out just above 29 in floating point. */
export function scaledWorkDays(defaultWorkDays: number, areaM2: number): number {
  const tenths = Math.max(TYPICAL_AREA_TENTHS, Math.round(areaM2 * 10));
  return Math.min(LIMITS.workDays, Math.ceil((defaultWorkDays * tenths) / TYPICAL_AREA_TENTHS));
}

export function typicalWorkDays(entry: CatalogProcess, areaM2: number): number {
  return entry.areaScaled ? scaledWorkDays(entry.defaultWorkDays, areaM2) : entry.defaultWorkDays;
}
