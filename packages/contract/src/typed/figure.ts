import { type Parsed, shifted } from './text';

export type FigureError = 'not_amount' | 'ambiguous_point' | 'ambiguous_unit';

export const KOREAN_UNIT = /[십백천만억]/;

/** Reads one number, in digits or Korean units: `3,500,000`, `350만`, `일억 이천만`. */
export function parseFigure(figure: string): Parsed<FigureError> {
  return KOREAN_UNIT.test(figure) ? parseWithUnits(figure) : parseDigits(figure);
}

/** Commas may stand anywhere, as they do after a digit is put into a shown `2,800,000`. */
function parseDigits(figure: string): Parsed<FigureError> {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(figure)) return { error: 'ambiguous_point' };
  if (/^\d{1,3}(\.\d{3}){2,}$/.test(figure)) return { value: Number(figure.replaceAll('.', '')) };
  if (!/^(,*\d[\d,]*|\d{1,3}(,? \d{3})+)(\.\d*)?$/.test(figure)) return { error: 'not_amount' };
  return { value: Number(figure.replace(/[, ]/g, '')) };
}

const SINO_DIGITS = '일이삼사오육칠팔구';
const NUMBER = String.raw`\d+(?:\.\d+)?`;
const MYRIADS = /^(?:([^억만]*)억)?(?:([^억만]*)만)?([^억만]*)$/;
const PLACES = new RegExp(
  `^(?:(${NUMBER}|)천)?\\s*(?:(${NUMBER}|)백)?\\s*(?:(${NUMBER}|)십)?\\s*(${NUMBER})?$`,
);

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

function parseWithUnits(amount: string): Parsed<FigureError> {
  const compact = amount
    // One digit after a comma may be a decimal, as in 1,5만.
    .replace(/,(?=\d\d)/g, '')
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
