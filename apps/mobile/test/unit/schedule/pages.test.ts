import { catalogue, datesFrom, PAPERWORK_CODES, workDates } from '@chagok/scheduler';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { drawNoticePage } from '@/lib/pages/drawNoticePage';
import { drawSchedulePage } from '@/lib/pages/drawSchedulePage';
import { textWidth } from '@/lib/pages/fitText';
import { PAGE } from '@/lib/pages/Page';
import { pageHtml, pageSvg } from '@/lib/pages/pageMarkup';
import { scheduleWeeks } from '@/lib/pages/scheduleWeeks';
import { calendar, en, ko, pin, viewOf } from './support';

const TRADES = catalogue.map(({ code }) => code).filter((code) => !PAPERWORK_CODES.includes(code));
const SITE = { address: '101-1203', workHours: '9 to 5', siteContact: 'Owner 010-2000-0000' };

const sourceOf = (processes, plan = {}, format = en) => ({
  plan: { name: 'Our flat', status: 'saved', ...SITE, ...plan },
  processes,
  calendar,
  format,
  madeAt: new Date('2027-01-06T10:05'),
});
const processesOf = (codes, ...edits) => viewOf(codes, ...edits).schedule.processes;
const own = (id, name) => ({ type: 'add', id, code: 'own', name, workDays: 1, afterId: null });
const textsOf = ({ shapes }) => shapes.filter(({ tag }) => tag === 'text');
const wordsOf = (page) => textsOf(page).map(({ text }) => text.replaceAll('\u00a0', ' '));
const overChuseok = processesOf(['carpentry'], pin('carpentry', '2027-09-13'));

describe('the picture', () => {
  test('names a trade beneath each of its saved days, and no other', () => {
    const texts = textsOf(drawSchedulePage(sourceOf(overChuseok)));
    const dayAbove = ({ props: { x, y } }) =>
      texts.findLast(({ text, props }) => /^\d+$/.test(text) && props.x < x && props.y < y).text;
    const labels = texts.filter(({ text, props }) => text === 'Carpentry' && props.textAnchor);
    expect(labels.map(dayAbove)).toEqual(['13', '17', '20']);
    expect(texts.map(({ text }) => text)).toContain('Chuseok');
  });

  test('has every day on site once, and never lays one strip on another', () => {
    const day = fc.constantFrom(...datesFrom('2027-04-26', '2027-07-31'));
    const pins = fc.array(fc.tuple(fc.constantFrom(...TRADES), day), { maxLength: 10 });
    fc.assert(
      fc.property(pins, (pinned) => {
        const processes = processesOf(TRADES, ...pinned.map(([id, date]) => pin(id, date)));
        const cells = scheduleWeeks(processes, calendar)
          .flatMap(({ strips }) => strips)
          .flatMap((strip) =>
            datesFrom(strip.start, strip.end).map((date) => ({ ...strip, date })),
          );
        expect(new Set(cells.map(({ date, lane }) => date + lane)).size).toBe(cells.length);
        for (const process of processes) {
          const drawn = cells.filter((cell) => cell.process === process && !cell.isWait);
          expect(drawn.map(({ date }) => date)).toEqual(workDates(process, calendar));
        }
      }),
      { seed: 13, numRuns: 25 },
    );
  });

  test('holds no price or phone number, and says when it was made from which dates', () => {
    const priced = overChuseok.map((it) => ({
      ...it,
      estimateKrw: 4_500_000,
      contactPhone: '010-3000-0000',
    }));
    const saved = wordsOf(drawSchedulePage(sourceOf(priced))).join('\n');
    expect(saved).not.toMatch(/010|500/);
    expect(saved).toContain('Saved dates\nMade Wed 6 Jan 2027, 10:05');
    expect(wordsOf(drawSchedulePage(sourceOf(priced, { status: 'draft' })))).toContain(
      'Not saved: dates are not final',
    );
  });

  test('draws a long pause as one line, and refuses what could not be read', () => {
    const paused = processesOf(['demolition', 'film'], pin('film', '2027-12-06'));
    expect(wordsOf(drawSchedulePage(sourceOf(paused)))).toContain(
      'No work: Sun 14 Mar – Sat 4 Dec',
    );
    const codes = ['demolition', 'carpentry', 'film'];
    const long = processesOf(codes, ...codes.map((id) => ({ type: 'workDays', id, workDays: 60 })));
    expect(drawSchedulePage(sourceOf(long))).toBeNull();
  });
});

test('the notice has the site, the period on site and the loud trades’ true days', () => {
  const processes = processesOf(['consent', 'carpentry', 'film'], pin('carpentry', '2027-09-13'));
  expect(wordsOf(drawNoticePage(sourceOf(processes))).join('|')).toContain(
    [
      'Unit|101-1203',
      'Period|Mon 13 Sep 2027 – Wed 22 Sep 2027',
      'Hours|9 to 5',
      'Contact|Owner 010-2000-0000',
      'The loudest days',
      'Carpentry|Mon 13 Sep, Fri 17 Sep, Mon 20 Sep',
      'We are sorry',
    ].join('|'),
  );
});

describe.each([
  '</text><script>alert("x")</script> & \'',
  'W'.repeat(40),
  '가'.repeat(40),
  '👷🏽‍♀️'.repeat(5),
  'one\ntwo\u0001three\uffff',
  '{{name}} $t(common.save) $&',
])('the name %j', (name) => {
  const extras = Array.from({ length: 40 - TRADES.length }, (_, index) => own(`a${index}`, name));
  const long = name.repeat(9).slice(0, 100).toWellFormed();
  const plan = { name, address: long, workHours: name, siteContact: long };
  const processes = processesOf(TRADES, ...extras);
  const pages = [en, ko].flatMap((format) =>
    [drawSchedulePage, drawNoticePage].map((draw) => draw(sourceOf(processes, plan, format))),
  );

  test('stays on the page, in type that can be read', () => {
    const astray = pages.flatMap(textsOf).filter(({ text, props }) => {
      const width = textWidth(text, props.fontSize);
      const left = props.x - width * ({ middle: 0.5, end: 1 }[props.textAnchor] ?? 0);
      const isInside = left >= PAGE.margin - 1 && left + width <= PAGE.width - PAGE.margin + 1;
      return !isInside || props.y > PAGE.height - 30 || props.fontSize < 10;
    });
    expect(astray).toEqual([]);
  });

  test('stays text in the image and in print', async () => {
    for (const page of pages) {
      expect(await sharp(Buffer.from(pageSvg(page))).metadata()).toMatchObject({ width: 794 });
      expect(pageHtml(page).match(/<\/text>|<script/g)).toHaveLength(textsOf(page).length);
    }
  });
});
