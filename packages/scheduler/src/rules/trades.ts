import type { ScheduledProcess } from '@chagok/contract';
import { PAPERWORK_CODES } from '../catalogue';
import data from '../data/site-rules.json';

export interface Trade {
  code: string;
  needs: readonly string[];
  usuallyAfter: readonly string[];
  /** Trades, or `everyone`. */
  waitKeepsOut: readonly string[] | string;
  short: boolean;
  sharesDayWith: readonly string[];
}

const pairs = [...data.sharesDay.seen, ...data.sharesDay.judged];

const trades = new Map<string, Trade>();
for (const [code, rules] of Object.entries(data.trades)) {
  const partners = pairs.filter((pair) => pair.includes(code)).flat();
  trades.set(code, {
    ...rules,
    code,
    needs: [...rules.needs, ...(data.needPermit.includes(code) ? ['permit'] : [])],
    sharesDayWith: partners.filter((other) => other !== code),
  });
}
for (const [code, model] of Object.entries(data.sameRulesAs))
  trades.set(code, trades.get(model) as Trade);

const UNRELATED = { needs: [], usuallyAfter: [], short: false, sharesDayWith: [] };
for (const code of PAPERWORK_CODES) trades.set(code, { ...UNRELATED, code, waitKeepsOut: [] });

/** The user's own work, or a trade from a newer catalogue: it has the flat to itself. */
export const UNKNOWN_TRADE: Trade = { ...UNRELATED, code: '', waitKeepsOut: 'everyone' };

export function tradeRulesOf({ code }: Pick<ScheduledProcess, 'code'>): Trade {
  return trades.get(code) ?? UNKNOWN_TRADE;
}

export function isPaperwork({ code }: Pick<ScheduledProcess, 'code'>): boolean {
  return PAPERWORK_CODES.includes(code);
}

/** A part-day job. It shares any day, and what needs it may start on that day. */
export function isShort(process: ScheduledProcess): boolean {
  return process.shortVisit || tradeRulesOf(process).short;
}

/** Whether the user has put the two on a par with "Same day as". */
export function arePaired(first: ScheduledProcess, second: ScheduledProcess): boolean {
  return first.sharesDayWith.includes(second.id) || second.sharesDayWith.includes(first.id);
}

/** Whether `other` is an earlier visit of the same trade. */
export function isEarlierVisit(other: ScheduledProcess, process: ScheduledProcess): boolean {
  if (!process.secondVisit || other.code !== process.code) return false;
  return !other.secondVisit || other.rank < process.rank;
}
