import { LIMITS } from '../limits';
import { type FigureError, KOREAN_UNIT, parseFigure } from './figure';
import { LONGEST_INPUT, type Parsed, plain } from './text';
import { MENTIONS_VAT, splitVat, type Vat, VAT_PERCENT } from './vat';

export type KrwError =
  | FigureError
  | 'empty'
  | 'negative'
  | 'range'
  | 'range_or_discount'
  | 'not_whole'
  | 'too_large'
  | 'missing_unit'
  | 'unfinished'
  | 'multiplied'
  | 'needs_count'
  | 'wrong_total'
  | 'vat_unclear';

/** An amount, times any counts: `35만 x 2명 x 3일`. A discount is below zero. */
export interface KrwTerm {
  krw: number;
  counts: number[];
}

export interface TypedKrw {
  value: number;
  /** What was added up, before VAT. */
  terms: KrwTerm[];
  vat: Vat;
  /** What was added for VAT. */
  vatKrw: number;
  /** Prices are spoken in 만, so `3천5백` may mean this. Null when the text leaves no doubt. */
  inMan: number | null;
}

type Refused = { error: KrwError };

export const MAN = 10_000;

const CLOSING_WORDS =
  /\s*(?:정도|쯤|가량|선)?\s*(?:입니다|나왔습니다|나왔어요|이에요|예요|이요|요)?[\s.!^]*$/;
// A label says what the money is for. Numerals are none, nor are words that change the amount.
const LABELS =
  /^(?:(?![일이삼사오육칠팔구십백천만억원]+(?![가-힣])|\S*(?:할인|네고|차감|빼|마이너스|별도|포함|당(?![가-힣])|단가))(?:[가-힣]+(?:\s*:\s*|\s+(?=[^x×*원]))|약|총|(?:vat|about|approx\.?|total|materials?|labou?r):?\s*))+/;
const REMARK = /\s*\((?![^)]*(?:\d|부가|vat|세금|당))[가-힣a-z ,]+\)$/;
const RATE_UNIT = /([\d만천원])\s*\/\s*[평일품개인롤자](?=\s*[x×*])/;
const RATE_WORD = /^(?:[평일품개인롤자]당|단가)\s*:?\s*/;
const COUNTER = String.raw`(?:품|명|인|일|평|개|자|롤|박스|장|회|대|칸|통|m2?|ea|days?|people)`;
const COUNT = new RegExp(String.raw`^(\d+(?:\.\d+)?)\s*${COUNTER}$`);
const UNSIGNED_COUNT = new RegExp(String.raw`([만원])\s*(?=\d+(?:\.\d+)?\s*${COUNTER}(?:\s|$))`);
const MINUS = /(?<=[\d만억].*)[-−–](?=[^-−–]*[\d만])/;
const DISCOUNT_WORD = /\(?(?:할인|네고|차감|discount|off)\)?:?/;
const TIMES = /[x×*✕✖]\uFE0F?/;
// Korean Windows keyboards send a backslash for ₩, and quotes are written "금 …원정" or "…원-".
const CURRENCY = /^(?:₩|\\|krw|일?금)\s*|\s*(?:원\s*정?|won|krw|₩)-?$/g;
const NAMES_UNIT = /[만원₩\\]|won|krw/;
/** A bare number from here up is money, not a count. */
const LEAST_BARE_KRW = 1000;

interface Factor {
  value: number;
  kind: 'money' | 'count' | 'bare';
}

function readFactor(text: string): Factor | Refused {
  if (text === '') return { error: 'unfinished' };
  const count = COUNT.exec(text)?.[1];
  if (count) return { value: Number(count), kind: 'count' };
  const figure = text.replace(CURRENCY, '');
  if (/^[-−–]\s*₩?\s*\d|^\(.*\d.*\)$/.test(figure)) return { error: 'negative' };
  if (/[\d십백천만억원]\s*[~〜]\s*(?:₩?\d|$)/.test(figure)) return { error: 'range' };
  const parsed = parseFigure(figure);
  if ('error' in parsed) return MENTIONS_VAT.test(text) ? { error: 'vat_unclear' } : parsed;
  const isMoney = figure !== text || KOREAN_UNIT.test(figure) || parsed.value >= LEAST_BARE_KRW;
  return { value: parsed.value, kind: isMoney ? 'money' : 'bare' };
}

function readTerm(text: string): KrwTerm | Refused {
  const product = text.trim().replace(LABELS, '').replace(REMARK, '').replace(RATE_UNIT, '$1');
  const factors: Factor[] = [];
  for (const part of product.replace(RATE_WORD, '').replace(UNSIGNED_COUNT, '$1x').split(TIMES)) {
    const factor = readFactor(part.trim());
    if ('error' in factor) return factor;
    factors.push(factor);
  }
  const [money, second] = factors.filter(({ kind }) => kind === 'money');
  if (second) return { error: 'multiplied' };
  const amount = money ?? factors.find(({ kind }) => kind === 'bare');
  if (!amount) return { error: 'not_amount' };
  if (factors.length === 1 && RATE_WORD.test(product)) return { error: 'needs_count' };
  if (amount.value > LIMITS.maxKrw) return { error: 'too_large' };
  if (!Number.isInteger(amount.value)) return { error: 'not_whole' };
  const counts = factors.filter((factor) => factor !== amount).map(({ value }) => value);
  return { krw: amount.value, counts };
}

function sumOf(...terms: KrwTerm[]): number {
  return terms.reduce((all, it) => all + it.counts.reduce((a, b) => a * b, it.krw), 0);
}

/** A dash also writes a range, so it takes off only what is far too small to be a range's end. */
function readDiscount(text: string, before: KrwTerm[]): KrwTerm | Refused {
  const term = readTerm(text.replace(DISCOUNT_WORD, ''));
  const isNamed = DISCOUNT_WORD.test(text);
  // The "7품" of "35만x6-7품" is no amount.
  if ('error' in term) return COUNT.test(text.trim()) ? { error: 'range' } : term;
  const discount = { ...term, krw: -term.krw };
  if (isNamed) return sumOf(...before, discount) < 0 ? { error: 'negative' } : discount;
  if (sumOf(term) >= sumOf(...before)) return { error: 'range' };
  const last = before.findLast(({ krw }) => krw > 0) ?? term;
  const mayEndRange =
    term.krw >= last.krw || 2 * sumOf(term) >= sumOf(last) || term.krw < LEAST_BARE_KRW;
  return mayEndRange ? { error: 'range_or_discount' } : discount;
}

function readSum(text: string): TypedKrw | Refused {
  const { sum, vat } = splitVat(text);
  const terms: KrwTerm[] = [];
  let lacksUnit = false;
  for (const added of sum.split('+')) {
    for (const [index, part] of added.split(MINUS).entries()) {
      const term = index === 0 ? readTerm(part) : readDiscount(part, terms);
      if ('error' in term) return term;
      terms.push(term);
      lacksUnit ||= term.krw !== 0 && Math.abs(term.krw) < MAN && !NAMES_UNIT.test(part);
    }
  }
  // "180+250만" says its 만 once.
  if (/[만억]/.test(sum) && lacksUnit) return { error: 'missing_unit' };

  const exact = sumOf(...terms);
  const withVat = (net: number): number =>
    Math.round(vat === 'extra' ? (Math.round(net) * (100 + VAT_PERCENT)) / 100 : net);
  const value = withVat(exact);
  if (value > LIMITS.maxKrw) return { error: 'too_large' };
  const mayOmitMan = exact > 0 && exact < MAN && !NAMES_UNIT.test(sum);
  const inMan = mayOmitMan ? withVat(exact * MAN) : null;
  return { value, terms, vat, vatKrw: value - Math.round(exact), inMan };
}

/** Reads won as people type it and crews send it: `350만`, `35만x6-20만`, `350만 부가세 별도`. */
export function readKrw(text: string): TypedKrw | Refused {
  const typed = plain(text).replace(/\s+/g, ' ');
  if (typed === '') return { error: 'empty' };
  if (typed.length > LONGEST_INPUT) return { error: 'not_amount' };
  const [working = '', total, ...more] = typed.replace(CLOSING_WORDS, '').split(/ ?= ?/);
  if (more.length > 0) return { error: 'not_amount' };
  const worked = readSum(working);
  if (total === undefined || 'error' in worked) return worked;

  const stated = readSum(total);
  if ('error' in stated) return stated;
  if (stated.value - stated.vatKrw !== worked.value) return { error: 'wrong_total' };
  return worked.vat === 'unsaid' ? { ...stated, terms: worked.terms } : worked;
}

export function parseKrw(text: string): Parsed<KrwError> {
  const read = readKrw(text);
  return 'error' in read ? read : { value: read.value };
}
