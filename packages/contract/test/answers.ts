// Prints what the parsers make of their cases, for `npm run test:hermes` to compare across engines.
import { dateSchema, parseDays, readArea, readKrw, textSchema } from '../src';
import cases from './cases/typed-input.json';

const MORE = [
  '３５만ｘ６＋２０만',
  '35만✖️2명',
  '35만x6품 − 10만',
  '금 삼백오십만원정',
  '\u202a3\u00a0500\u00a0000\u202c',
  ' ３일 ',
  '84㎡',
];
const show = (text, answer) => console.log(JSON.stringify([text, answer]));

for (const text of [...[...cases.krw, ...cases.area].map((row) => row.text), ...MORE]) {
  show(text, [readKrw(text), readArea(text), parseDays(text, 1, 60)]);
}
for (const date of ['2027-02-29', '2028-02-29']) show(date, dateSchema.safeParse(date).success);
show('composed', textSchema(4).parse(' 도배🏠 '.normalize('NFD')));
