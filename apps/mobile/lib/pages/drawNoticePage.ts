import { noisyDates, siteWork, spanOf } from '@chagok/scheduler';
import { colors, tones } from '@/constants/theme';
import { daysText, inDateOrder } from '@/lib/crews/workDays';
import { wrapText } from './fitText';
import {
  CONTENT_WIDTH,
  heightOf,
  lines,
  PAGE,
  type Page,
  pageOf,
  rect,
  rule,
  type Shape,
} from './Page';
import { FOOT_TOP, pageFoot } from './pageFoot';
import type { PageSource } from './PageSource';

type Entry = readonly [label: string, value: string];

/** A part of the page. Parts are stacked, with the spare room shared out between them. */
interface Block {
  height: number;
  draw(top: number): Shape[];
}

const TITLE_HEIGHT = 112;
const PADDING = 22;
const LEAST_GAP = 14;
/** The largest that fits is used. The first can be read from across a lift. */
const FONT_SIZES = [24, 22, 20, 19, 18, 17, 16, 15, 14, 13, 12];

function paragraph(text: string, fontSize: number): Block {
  const wrapped = text.split('\n').flatMap((line) => wrapText(line, CONTENT_WIDTH, fontSize));
  const height = heightOf(wrapped.length, fontSize);
  const type = { fontSize, textAnchor: 'middle' } as const;
  return { height, draw: (top) => lines(wrapped, PAGE.width / 2, top + height / 2, type) };
}

function stack(blocks: readonly Block[], gap = 0): Block {
  const before = (count: number): number =>
    blocks.slice(0, count).reduce((sum, { height }) => sum + height + gap, 0);
  return {
    height: before(blocks.length) - gap,
    draw: (top) => blocks.flatMap((block, index) => block.draw(top + before(index))),
  };
}

function row([label, value]: Entry, fontSize: number, labelEms: number, line: string): Block {
  const left = PAGE.margin + PADDING;
  const labelWidth = labelEms * fontSize;
  const labels = wrapText(label, labelWidth - fontSize / 2, fontSize);
  const values = wrapText(value, CONTENT_WIDTH - 2 * PADDING - labelWidth, fontSize);
  const height = heightOf(Math.max(labels.length, values.length), fontSize) + fontSize * 0.75;
  return {
    height,
    draw: (top) => [
      rule(top, line),
      ...lines(labels, left, top + height / 2, { fontSize, fontWeight: '700' }),
      ...lines(values, left + labelWidth, top + height / 2, { fontSize }),
    ],
  };
}

function factsTable(entries: readonly Entry[], fontSize: number): Block {
  const rows = entries.map((entry) => row(entry, fontSize, 5.6, colors.outline));
  return stack([...rows, { height: 1, draw: (top) => [rule(top, colors.outline)] }]);
}

function noiseTable(title: string, entries: readonly Entry[], fontSize: number): Block {
  const { text, fill, border } = tones.caution;
  const type = { fontSize: fontSize + 3, fontWeight: '700', fill: text } as const;
  const table = stack([
    {
      height: fontSize * 2.4,
      draw: (top) => lines([title], PAGE.margin + PADDING, top + fontSize * 1.2, type),
    },
    ...entries.map((entry) => row(entry, fontSize, 8, border)),
  ]);
  const box = { x: PAGE.margin, width: CONTENT_WIDTH, height: table.height };
  return {
    height: table.height,
    draw: (y) => [rect({ ...box, y }, fill, { stroke: border, rx: 12 }), ...table.draw(y)],
  };
}

/** A line then breaks only after a comma or a range's mark. */
function withWholeDates(text: string): string {
  return text.replace(/([^,–~]) /g, '$1\u00a0');
}

/** A trade's visits make one entry. */
function noisyTrades({ processes, calendar, format }: PageSource): Entry[] {
  return [...new Set(inDateOrder(processes).map(({ code }) => code))].flatMap((code) => {
    const visits = processes.filter((process) => process.code === code);
    const dates = noisyDates(visits, calendar);
    const trade = format.shortName({ code, name: '' });
    return dates.length > 0 ? [[trade, withWholeDates(daysText(dates, format))] as const] : [];
  });
}

function drawTitle(title: string): Shape[] {
  const band = { x: PAGE.margin, y: PAGE.margin, width: CONTENT_WIDTH, height: TITLE_HEIGHT };
  return [
    rect(band, colors.primary, { rx: 12 }),
    ...lines([title], PAGE.width / 2, band.y + band.height / 2, {
      fontSize: 52,
      fontWeight: '700',
      fill: colors.onPrimary,
      textAnchor: 'middle',
    }),
  ];
}

/** The 공사 안내문. An empty field is left to be filled in by hand. Null if it cannot fit. */
export function drawNoticePage(source: PageSource): Page | null {
  const { plan, processes, format } = source;
  const { t } = format;
  const span = spanOf(siteWork(processes));
  const facts: Entry[] = [
    [t('pages.notice.unit'), plan.address],
    [t('pages.notice.period'), span ? withWholeDates(format.span(span.start, span.end)) : ''],
    [t('pages.notice.hours'), plan.workHours],
    [t('pages.notice.contact'), plan.siteContact],
  ];
  const noisy = noisyTrades(source);
  const top = PAGE.margin + TITLE_HEIGHT;

  for (const fontSize of FONT_SIZES) {
    const blocks = [
      paragraph(t('pages.notice.greeting'), Math.min(fontSize, 22)),
      factsTable(facts, fontSize),
      ...(noisy.length > 0 ? [noiseTable(t('pages.notice.noisy'), noisy, fontSize)] : []),
      paragraph(t('pages.notice.closing'), Math.min(fontSize, 22)),
    ];
    const gap = (FOOT_TOP - top - stack(blocks).height) / (blocks.length + 1);
    if (gap < LEAST_GAP) continue;
    const title = t('pages.notice.title');
    const body = stack(blocks, gap).draw(top + gap);
    return pageOf(title, [...drawTitle(title), ...body, ...pageFoot(source)]);
  }
  return null;
}
