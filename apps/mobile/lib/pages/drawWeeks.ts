import { addDays, datesFrom, type IsoDate, toDay, visitNumber } from '@chagok/scheduler';
import { colors, tones } from '@/constants/theme';
import { processColor } from '@/lib/schedule/processColor';
import { waitSubject } from '@/lib/schedule/wording';
import { fitsIn, fitted, SMALLEST_TYPE, textWidth } from './fitText';
import { type Box, CONTENT_WIDTH, hatch, lines, PAGE, rect, type Shape } from './Page';
import type { PageSource } from './PageSource';
import { columnOf, type Strip, type Week } from './scheduleWeeks';

const WEEKDAYS_HEIGHT = 26;
const DATE_HEIGHT = 21;
const GAP = 3;
const TALLEST_LANE = 110;
const TALLEST_STRIP = 50;
const IDLE_WEEKEND_SHARE = 0.7;

/** The height that each lane gets if the calendar may take `room`. */
export function laneHeightIn(room: number, weeks: readonly Week[]): number {
  const lanes = weeks.reduce((sum, week) => sum + week.lanes, 0);
  return Math.min(TALLEST_LANE, (room - weeksHeight(weeks, 0)) / lanes);
}

export function weeksHeight(weeks: readonly Week[], laneHeight: number): number {
  return weeks.reduce((sum, { lanes }) => sum + DATE_HEIGHT + lanes * laneHeight, WEEKDAYS_HEIGHT);
}

/** Where a run of days lies across the page. */
type Across = (start: IsoDate, end?: IsoDate) => Pick<Box, 'x' | 'width'>;

/** A weekend day on which nobody ever works leaves its room to the names. */
function columnsFor(weeks: readonly Week[]): Across {
  const work = weeks.flatMap(({ strips }) => strips).filter(({ isWait }) => !isWait);
  const used = new Set(work.flatMap(({ start, end }) => [columnOf(start), columnOf(end)]));
  const weekend = (column: number): number => (used.has(column) ? 1 : IDLE_WEEKEND_SHARE);
  const shares = [weekend(0), 1, 1, 1, 1, 1, weekend(6)];
  const before = (column: number): number => shares.slice(0, column).reduce((a, b) => a + b, 0);
  const edge = (column: number): number =>
    Math.round(PAGE.margin + (CONTENT_WIDTH * before(column)) / before(7));
  return (start, end = start) => {
    const x = edge(columnOf(start));
    return { x, width: edge(columnOf(end) + 1) - x };
  };
}

function drawDay(date: IsoDate, box: Box, isFree: boolean, source: PageSource): Shape[] {
  const { calendar, format } = source;
  const name = calendar.nameOf(date, format);
  const namesMonth = date.endsWith('-01') || columnOf(date) === 0;
  const isRed = name !== null || columnOf(date) === 0;
  const fill = isRed ? tones.bad.text : namesMonth ? colors.text : colors.secondary;
  const ground = calendar.isWorkDay(toDay(date)) ? colors.panel : colors.recessed;
  const number = format.pattern(date, namesMonth ? format.t('pages.monthAndDay') : 'D');
  const middle = box.y + DATE_HEIGHT / 2 + 1;
  const taken = textWidth(number, 13) + 9;
  const type = { fontSize: 12, fill };
  const beside = { width: box.width - taken - 2, height: 0 };
  const beneath = { width: box.width - 8, height: Math.min(box.height - DATE_HEIGHT, 36) };
  const drawName = (text: string): Shape[] =>
    isFree && !fitsIn(text, beside, type.fontSize)
      ? fitted(text, box.x + 5, box.y + DATE_HEIGHT + beneath.height / 2, beneath, type)
      : fitted(text, box.x + taken, middle, beside, type);
  return [
    rect(box, name ? tones.bad.fill : ground, { stroke: colors.grid }),
    ...lines([number], box.x + 5, middle, {
      fontSize: 13,
      fill,
      fontWeight: namesMonth ? '700' : '400',
    }),
    ...(name ? drawName(name) : []),
  ];
}

/** What to call a strip, the fullest first. */
function labelsOf({ process, isWait }: Strip, { format }: PageSource): string[] {
  const { t } = format;
  const name = format.shortName(process);
  if (isWait) return [waitSubject(process, format), t('pages.waitOf', { name }), t('pages.wait')];
  const short = process.secondVisit
    ? t('pages.secondVisit', { name, number: visitNumber(process) })
    : name;
  return [format.processName(process), short].map((label) =>
    process.visitTime ? `${label} ${process.visitTime}` : label,
  );
}

function drawStrip(strip: Strip, box: Box, source: PageSource): Shape[] {
  const color = processColor(strip.process);
  const room = { width: box.width - (strip.isWait ? 8 : 14), height: box.height };
  const largest = strip.isWait ? 12 : 16;
  const fontSize = Math.max(SMALLEST_TYPE, Math.min(largest, Math.floor(box.height * 0.72)));
  const labels = labelsOf(strip, source);
  const label = labels.find((text) => fitsIn(text, room, fontSize)) ?? labels.at(-1) ?? '';
  const ground = strip.isWait
    ? [rect(box, colors.panel), hatch(box, colors.line), rect(box, 'none', { stroke: color })]
    : [rect(box, color, { rx: 5 })];
  return [
    ...ground,
    ...fitted(label, box.x + box.width / 2, box.y + box.height / 2, room, {
      fontSize,
      fontWeight: strip.isWait ? '400' : '700',
      fill: strip.isWait ? colors.text : colors.onPrimary,
      textAnchor: 'middle',
    }),
  ];
}

function drawPause({ sunday, count }: Week, y: number, { format }: PageSource): Shape[] {
  const dates = format.range(sunday, addDays(sunday, 7 * count - 1));
  const box = { x: PAGE.margin, y, width: CONTENT_WIDTH, height: DATE_HEIGHT };
  return [
    rect(box, colors.page, { stroke: colors.grid }),
    ...lines([format.t('pages.pause', { dates })], PAGE.width / 2, y + DATE_HEIGHT / 2, {
      fontSize: 12,
      fill: colors.secondary,
      textAnchor: 'middle',
    }),
  ];
}

function drawWeekdays(sunday: IsoDate, y: number, across: Across, source: PageSource): Shape[] {
  const band = { x: PAGE.margin, y, width: CONTENT_WIDTH, height: WEEKDAYS_HEIGHT };
  const names = datesFrom(sunday, addDays(sunday, 6)).flatMap((date) => {
    const { x, width } = across(date);
    return lines([source.format.pattern(date, 'ddd')], x + width / 2, y + band.height / 2, {
      fontSize: 13,
      fontWeight: '700',
      fill: colors.onPrimary,
      textAnchor: 'middle',
    });
  });
  return [rect(band, colors.primary, { stroke: colors.primary }), ...names];
}

export function drawWeeks(
  weeks: readonly Week[],
  top: number,
  laneHeight: number,
  source: PageSource,
): Shape[] {
  const across = columnsFor(weeks);
  const pitch = Math.min(laneHeight, TALLEST_STRIP);
  return weeks.flatMap((week, index) => {
    const y = top + weeksHeight(weeks.slice(0, index), laneHeight);
    if (week.count > 1) return drawPause(week, y, source);
    const height = DATE_HEIGHT + week.lanes * laneHeight;
    const days = datesFrom(week.sunday, addDays(week.sunday, 6)).flatMap((date) => {
      const isFree = !week.strips.some(({ start, end }) => start <= date && date <= end);
      return drawDay(date, { ...across(date), y, height }, isFree, source);
    });
    const strips = week.strips.flatMap((strip) => {
      const { x, width } = across(strip.start, strip.end);
      const place = { x: x + GAP, y: y + DATE_HEIGHT + strip.lane * pitch };
      return drawStrip(strip, { ...place, width: width - 2 * GAP, height: pitch - GAP }, source);
    });
    const weekdays = index === 0 ? drawWeekdays(week.sunday, top, across, source) : [];
    return [...weekdays, ...days, ...strips];
  });
}
