import { LONGEST_INPUT, type Parsed, plain } from './text';

const TIME =
  /^(오전|아침|오후|낮|저녁|밤)?(\d{1,2}?)(?:[:.시]?(\d{2})분?|시(\d)분|시?(반)?)(?:쯤|경)?(?:([ap])\.?m?\.?)?$/;

/** No crew comes before this hour, so a bare `2시` is in the afternoon. */
const FIRST_HOUR = 7;

/** Reads a time of day such as `14:30`, `2:30pm` or `오후 2시 반`, and gives `HH:MM`. */
export function parseTime(text: string): Parsed<'not_time', string> {
  const match = text.length > LONGEST_INPUT ? null : TIME.exec(plain(text).replace(/\s/g, ''));
  if (!match) return { error: 'not_time' };
  const [, korean, hourText = '', minutes, oneDigit, half, english] = match;
  const typed = Number(hourText);
  const minute = half ? 30 : Number(minutes ?? oneDigit ?? 0);
  const isMorning = korean === '오전' || korean === '아침' || english === 'a';
  const isBare = !korean && !english;
  const isAfternoon =
    isBare || korean === '낮' ? typed < FIRST_HOUR && hourText[0] !== '0' : !isMorning;
  if (typed > (isMorning ? 12 : 23) || minute > 59) return { error: 'not_time' };
  const hour = isMorning ? typed % 12 : isAfternoon ? (typed % 12) + 12 : typed;
  return { value: [hour, minute].map((part) => String(part).padStart(2, '0')).join(':') };
}
