import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  dateSchema,
  LIMITS,
  parseArea,
  parseDays,
  parseKrw,
  readKrw,
  textSchema,
  usualOwnArea,
} from '../src';
import cases from './cases/typed-input.json';

const CAUSES = {
  negative: 'negative',
  'not a whole won': 'not_whole',
  '3.5 or 3,500?': 'ambiguous_point',
  '1억 2천만 or 1억 2,000원?': 'ambiguous_unit',
  'not an amount': 'not_amount',
  'a range': 'range',
  'above the limit': 'too_large',
  'two amounts multiplied': 'multiplied',
  unfinished: 'unfinished',
  empty: 'empty',
  'below 1': 'too_small',
  'above 1,000': 'too_large',
  'not an area': 'not_area',
};
const expected = ({ value, error }) => (error ? { error: CAUSES[error] } : { value });
const seeded = { seed: 2027, numRuns: 500 };

describe('parseKrw', () => {
  test.each(cases.krw)('reads "$text"', (row) => {
    expect(parseKrw(row.text)).toEqual(expected(row));
  });

  test.each([
    ['1,500,000', 1_500_000],
    ['2,800,00', 280_000],
    ['2,8500,000', 28_500_000],
    [',800,000', 800_000],
    ['2,,000', 2000],
    ['2,800,00 +VAT', 308_000],
    ['2,80만', 2_800_000],
    ['35만 × 6', 2_100_000],
    ['35만원 X 6품', 2_100_000],
    ['6품*35만', 2_100_000],
    ['35만 6품', 2_100_000],
    ['３５만ｘ６＋２０만', 2_300_000],
    ['35만✖️2명✖️3일', 2_100_000],
    ['350000x6', 2_100_000],
    ['35만x1.5품', 525_000],
    ['평당 5만 x 32평', 1_600_000],
    ['350만x1.1', 3_850_000],
    ['35만x6=210만원', 2_100_000],
    ['자재 180만 + 인건비: 250만', 4_300_000],
    ['180만\n+250만', 4_300_000],
    ['총 350만원입니다.', 3_500_000],
    ['3만+3,000원', 33_000],
    ['타일: 350만원', 3_500_000],
    ['욕실 타일 350만 (자재 포함)', 3_500_000],
    ['견적 약350만 나왔습니다', 3_500_000],
    ['삼백 오십만 원', 3_500_000],
    ['삼백오십만원 x 2', 7_000_000],
    ['5만/평 x 32평', 1_600_000],
    ['35만6품', 2_100_000],
    ['350만 - 20만', 3_300_000],
    ['3,500,000−200,000원', 3_300_000],
    ['180만+250만-30만-5만', 3_950_000],
    ['35만x6품 - 10만', 2_000_000],
    ['350만 - 할인 200만', 1_500_000],
    ['350만-200만(네고)', 1_500_000],
    ['350만 - 20만 = 330만', 3_300_000],
    ['350만 - 20만 부가세 별도', 3_630_000],
    ['금 350만원-', 3_500_000],
    ['350만(부별)', 3_850_000],
    ['350만 정도', 3_500_000],
    ['350만부가세별도', 3_850_000],
    ['350만+VAT', 3_850_000],
    ['350만 + 부가세 10%', 3_850_000],
    ['350만+10%', 3_850_000],
    ['350만원（ＶＡＴ별도）', 3_850_000],
    ['350만원, 부가세는 별도입니다', 3_850_000],
    ['350만 (부가세 10% 미포함)', 3_850_000],
    ['부가세 별도 350만', 3_850_000],
    ['₩3,500,000 excl. V.A.T.', 3_850_000],
    ['3,500,000 incl. VAT', 3_500_000],
    ['3,500,000 VAT not included', 3_850_000],
    ['180만+250만 부가세 별도', 4_730_000],
    ['(180만+250만)+VAT', 4_730_000],
    ['350만+VAT=385만', 3_850_000],
    ['350만 + 부가세 35만', 3_850_000],
    ['12,345 +VAT', 13_580],
    ['만원', 10_000],
    ['천만원', 10_000_000],
    ['백오십만원', 1_500_000],
    ['금 삼백오십만원정', 3_500_000],
    ['3천 500만', 35_000_000],
    ['1억2000만', 120_000_000],
    ['8천원', 8000],
    ['12만 5,000원', 125_000],
    ['350,0000', 3_500_000],
    ['\\3,500,000', 3_500_000],
    ['￦3,500,000', 3_500_000],
    ['\u202a3\u00a0500\u00a0000\u202c', 3_500_000],
  ])('reads "%s"', (text, value) => {
    expect(parseKrw(text)).toEqual({ value });
  });

  test.each([
    ['1,5만', 'not_amount'],
    ['350000x60000', 'multiplied'],
    ['35만x', 'unfinished'],
    ['35만x6=', 'unfinished'],
    ['+VAT', 'unfinished'],
    ['6품x2명', 'not_amount'],
    ['180+250만', 'missing_unit'],
    ['1,200+350만', 'missing_unit'],
    ['35만x6=200만', 'wrong_total'],
    ['평당 5만', 'needs_count'],
    ['350만 부가세', 'vat_unclear'],
    ['180만 부가세 별도 + 250만', 'vat_unclear'],
    ['350만 부가세 포함 +VAT', 'vat_unclear'],
    ['350만 별도', 'vat_unclear'],
    ['180만 + 부가세별도 250만', 'vat_unclear'],
    ['5만 (평당)', 'not_amount'],
    ['350만~', 'range'],
    ['백만원 50만', 'not_amount'],
    ['할인 20만', 'not_amount'],
    ['100억 +VAT', 'too_large'],
    ['350 20', 'not_amount'],
    ['3 5만', 'not_amount'],
    ['3만 2억', 'not_amount'],
    ['3만 50000', 'not_amount'],
    ['3천 5000만', 'not_amount'],
    ['원', 'not_amount'],
    ['3만 5', 'ambiguous_unit'],
    ['300만원-350만원', 'range'],
    ['300-350만', 'range'],
    ['35만x6-7품', 'range'],
    ['010-1234-5678', 'range'],
    ['350만-300만', 'range_or_discount'],
    ['6품x30만-35만', 'range_or_discount'],
    ['200만+30만-35만', 'range_or_discount'],
    ['350000x6-7', 'range_or_discount'],
    ['1200만-1500', 'missing_unit'],
    ['20만 - 할인 30만', 'negative'],
    ['-₩5,000', 'negative'],
    ['1.23456만', 'not_whole'],
    ['101억', 'too_large'],
  ])('refuses "%s"', (text, error) => {
    expect(parseKrw(text)).toEqual({ error });
  });

  test('gives its working', () => {
    expect(readKrw('6품 x 35만 + 20만 부가세 별도')).toEqual({
      value: 2_530_000,
      terms: [
        { krw: 350_000, counts: [6] },
        { krw: 200_000, counts: [] },
      ],
      vat: 'extra',
      vatKrw: 230_000,
      inMan: null,
    });
  });

  test.each([
    ['3천5백', 35_000_000],
    ['350', 3_500_000],
    ['35x6 +VAT', 2_310_000],
    ['3천5백원', null],
    ['₩3,500', null],
    ['0', null],
    ['10,000', null],
  ])('wonders whether "%s" left out its 만', (text, inMan) => {
    expect(readKrw(text)).toMatchObject({ inMan });
  });

  test('any sum of products comes to what arithmetic gives', () => {
    const term = fc.tuple(fc.integer({ min: 1, max: 900 }), fc.integer({ min: 1, max: 40 }));
    const terms = fc.array(term, { minLength: 1, maxLength: 5 });
    const times = fc.constantFrom('x', ' X ', '×', '*');
    fc.assert(
      fc.property(terms, times, fc.boolean(), (rows, sign, vat) => {
        const text = rows.map(([man, count]) => `${man}만${sign}${count}`).join('+');
        const total = rows.reduce((sum, [man, count]) => sum + man * count, 0);
        expect(parseKrw(vat ? `${text} 부가세별도` : text)).toEqual({
          value: total * (vat ? 11_000 : 10_000),
        });
      }),
      seeded,
    );
  });

  test('reads back any amount written with commas', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: LIMITS.maxKrw }), (value) => {
        expect(parseKrw(`${value.toLocaleString('en-US')}원`)).toEqual({ value });
      }),
      seeded,
    );
  });

  test('never gives a value that the API would refuse', () => {
    const unit = fc.constantFrom(...'0123456789,. 억만천백십원-~+x=품()');
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const { value = 0 } = parseKrw(text);
        expect(Number.isInteger(value) && value >= 0 && value <= LIMITS.maxKrw).toBe(true);
      }),
      seeded,
    );
  });
});

describe('parseArea', () => {
  test.each(cases.area)('reads "$text"', (row) => {
    expect(parseArea(row.text)).toEqual(expected(row));
  });

  test.each([
    ['84.85', 84.9],
    ['84.9m²', 84.9],
    ['84.', 84],
    ['전용 25.7평', 85],
    ['32평형', 105.8],
  ])('reads "%s"', (text, value) => {
    expect(parseArea(text)).toEqual({ value });
  });
});

test.each([
  [18, 46],
  [26.5, 59],
  [32, 84],
  [36, 84],
  [45, 114],
  [50, 135],
  [70, 189],
])('a flat sold as %d평 has %d m² of its own', (pyeong, areaM2) => {
  expect(usualOwnArea(pyeong)).toBe(areaM2);
});

test('parseDays keeps to its range', () => {
  expect(parseDays(' ３일 ', 1, 60)).toEqual({ value: 3 });
  for (const text of ['0', '61', '1.5', '', '-1']) {
    expect(parseDays(text, 1, 60)).toEqual({ error: 'not_days' });
  }
});

test('a false date does not roll over', () => {
  expect(dateSchema.safeParse('2027-02-29').success).toBe(false);
  expect(dateSchema.safeParse('2028-02-29').success).toBe(true);
  expect(dateSchema.safeParse('2100-01-01').success).toBe(false);
});

test('text is composed and trimmed, and emoji survive', () => {
  expect(textSchema(4).parse(' 도배🏠 '.normalize('NFD'))).toBe('도배🏠');
  expect(textSchema(4).safeParse('a\0').success).toBe(false);
});
