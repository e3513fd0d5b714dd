import data from './data/catalogue.json';

export interface Localized {
  en: string;
  ko: string;
}

export interface Stage {
  code: string;
  name: Localized;
}

export interface Task extends Localized {
  /** Takes minutes, so it never fills a day by itself. */
  brief?: boolean;
}

export interface CatalogProcess {
  code: string;
  rank: number;
  stage: string;
  name: Localized;
  /** What the trade is called on site. It fits a calendar's cell. */
  shortName: Localized;
  defaultWorkDays: number;
  waitDays: number;
  waitIsCalendar: boolean;
  areaScaled: boolean;
  noisy: boolean;
  /** Calendar days between ordering a made-to-order item and fitting it. */
  orderLeadDays: number;
  /** The maker has to measure on site before the order. */
  madeToMeasure?: boolean;
  /** Direct prerequisites only; `needs` follows the chain. */
  mustFollow: string[];
  /** Completes "Flooring needs …". */
  waitFor: Localized | null;
  /** Says what fills the wait: "Wallpaper paste dries". */
  whileWaiting: Localized | null;
  orderReason: Localized;
  tasks: Task[];
}

export const stages: readonly Stage[] = data.stages;

/** In rank order. */
export const catalogue: readonly CatalogProcess[] = data.processes;

/** The code of a process that the user named. */
export const OWN_CODE = 'own';

/** Done at a desk, before the first day on site. */
export const PAPERWORK_CODES: readonly string[] = ['consent', 'permit'];

const entryByCode = new Map(catalogue.map((entry) => [entry.code, entry]));

/** Undefined for the user's own process, and for a code from a newer catalogue. */
export function catalogueEntry(code: string): CatalogProcess | undefined {
  return entryByCode.get(code);
}

const ancestorsByCode = new Map<string, Set<string>>();
for (const { code, mustFollow } of catalogue) {
  const inherited = mustFollow.flatMap((parent) => [...(ancestorsByCode.get(parent) ?? [])]);
  ancestorsByCode.set(code, new Set([...mustFollow, ...inherited]));
}

/** Whether one trade must follow another, directly or through trades that need not be picked. */
export function needs(code: string, prerequisiteCode: string): boolean {
  return ancestorsByCode.get(code)?.has(prerequisiteCode) ?? false;
}
