import { LIMITS } from './limits';

export type Parsed<Cause extends string> = { value: number } | { error: Cause };

export type KrwError =
  | 'empty'
  | 'negative'
  | 'range'
  | 'not_amount'
  | 'not_whole'
  | 'ambiguous_point'
  | 'ambiguous_unit'
  | 'too_large';

export type AreaError = 'empty' | 'not_area' | 'too_small' | 'too_large';

const LONGEST_INPUT = 60;

/** Folds full-width digits, ㎡ and ￦ to plain forms, and drops invisible marks from pasted text. */
function plain(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .trim()
    .toLowerCase();
}

/** Reads an amount of won as people type it: `3,500,000원`, `350만`, `1억 2천만`. */
export function parseKrw(text: string): Parsed<KrwError> {
  const typed = plain(text);
  if (typed === '') return { error: 'empty' };
  if (typed.length > LONGEST_INPUT) return { error: 'not_amount' };
  // Korean Windows keyboards send a backslash for ₩, and quotes are written "금 …원정" or "…원-".
  const amount = typed.replace(/^(?:₩|\\|krw|금)\s*|\s*(?:원\s*정?|won|krw|₩)-?$/g, '');
  if (/^[-−–]\s*₩?\s*\d|^\(.*\d.*\)$/.test(amount)) return { error: 'negative' };
  if (/[\d십백천만억원]\s*[~〜–-]\s*₩?\d/.test(amount)) return { error: 'range' };

  const parsed = /[십백천만억]/.test(amount) ? parseWithUnits(amount) : parseDigits(amount);
  if ('error' in parsed) return parsed;
  if (parsed.value > LIMITS.maxKrw) return { error: 'too_large' };
  return Number.isInteger(parsed.value) ? parsed : { error: 'not_whole' };
}

function parseDigits(amount: string): Parsed<KrwError> {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(amount)) return { error: 'ambiguous_point' };
  if (/^\d{1,3}(\.\d{3}){2,}$/.test(amount)) return { value: Number(amount.replaceAll('.', '')) };
  if (!/^(\d+|\d{1,3}([, ]\d{3})+|\d{1,4}(,\d{4})+)(\.\d*)?$/.test(amount)) {
    return { error: 'not_amount' };
  }
  return { value: Number(amount.replace(/[, ]/g, '')) };
}

const SINO_DIGITS = '일이삼사오육칠팔구';
const NUMBER = String.raw`(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d+)?`;
const MYRIADS = /^(?:([^억만]*)억)?(?:([^억만]*)만)?([^억만]*)$/;
const PLACES = new RegExp(
  `^(?:(${NUMBER}|)천)?\\s*(?:(${NUMBER}|)백)?\\s*(?:(${NUMBER}|)십)?\\s*(${NUMBER})?$`,
);

// Shifting the exponent in text keeps 1.1억 exact, where 1.1 * 1e8 is not.
function shifted(digits: string, exponent: number): number {
  return Number(`${digits.replaceAll(',', '')}e${exponent}`);
}

/** The value of one group such as `3천5백`, times 10^exponent; NaN if it is malformed. */
function groupValue(group: string | undefined, exponent: number): number {
  if (group === undefined) return 0;
  if (group.trim() === '') return exponent === 0 ? 0 : shifted('1', exponent);
  const places = PLACES.exec(group.trim());
  if (!places) return NaN;
  const terms = [3, 2, 1, 0].map((place, index) => {
    const digits = places[index + 1];
    return digits === undefined ? null : { place, value: shifted(digits || '1', place + exponent) };
  });
  let sum = 0;
  let ceiling = Infinity;
  for (const term of terms) {
    if (!term) continue;
    if (term.value >= ceiling) return NaN;
    sum += term.value;
    ceiling = 10 ** (term.place + exponent);
  }
  return sum;
}

function parseWithUnits(amount: string): Parsed<KrwError> {
  const compact = amount
    .replace(/\s+(?=[십백천만억])/g, '')
    .replace(/[일이삼사오육칠팔구]/g, (digit) => String(SINO_DIGITS.indexOf(digit) + 1));
  const groups = MYRIADS.exec(compact);
  if (!groups) return { error: 'not_amount' };
  const [, eokText, manText, wonText] = groups;
  const eok = groupValue(eokText, 8);
  const man = groupValue(manText, 4);
  const won = groupValue(wonText, 0);
  const overflows = (eok > 0 && man + won >= 1e8) || (man > 0 && won >= 1e4);
  if (Number.isNaN(eok + man + won) || overflows) return { error: 'not_amount' };
  // In speech "1억 2천" drops the 만 and "3만 5" drops the 천, so neither is taken at its word.
  const dropsMan = eok > 0 && manText === undefined && won > 0 && won < 1e4;
  const dropsCheon = man > 0 && won > 0 && won < 10;
  if (dropsMan || dropsCheon) return { error: 'ambiguous_unit' };
  return { value: eok + man + won };
}

const M2_PER_PYEONG = 400 / 121;
const AREA =
  /^(\d{1,3}(?:,\d{3})+|\d+|(?=\.\d))(?:[.,](\d*))?\s*(m\^?2|sqm|제곱미터|평형?|py(?:eong)?)?$/;

export interface TypedArea {
  value: number;
  /** The number typed, when it was in 평. */
  pyeong: number | null;
}

export function readArea(text: string): TypedArea | { error: AreaError } {
  const typed = plain(text);
  if (typed === '') return { error: 'empty' };
  const match = typed.length > LONGEST_INPUT ? null : AREA.exec(typed);
  if (!match) return { error: 'not_area' };
  const [, whole = '', fraction = '', unit = ''] = match;
  const digits = `0${whole}.${fraction}0`;
  const inPyeong = /^[평p]/.test(unit);
  const value = Math.round(shifted(digits, 1) * (inPyeong ? M2_PER_PYEONG : 1)) / 10;
  if (value < LIMITS.minAreaM2) return { error: 'too_small' };
  if (value > LIMITS.maxAreaM2) return { error: 'too_large' };
  return { value, pyeong: inPyeong ? shifted(digits, 0) : null };
}

/** Reads a floor area in m² or 평, and gives m² with one decimal. */
export function parseArea(text: string): Parsed<AreaError> {
  const area = readArea(text);
  return 'error' in area ? area : { value: area.value };
}

/** Reads a count of days such as `3`, `３` or `3일`. */
export function parseDays(text: string, min: number, max: number): Parsed<'not_days'> {
  const value = Number(/^(\d{1,3})\s*(?:일|d|days?)?$/.exec(plain(text))?.[1]);
  return value >= min && value <= max ? { value } : { error: 'not_days' };
}
