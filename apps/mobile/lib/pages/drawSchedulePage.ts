import { spanOf } from '@chagok/scheduler';
import { colors } from '@/constants/theme';
import { inDateOrder, onSiteText } from '@/lib/crews/workDays';
import { dotted } from '@/lib/i18n/dotted';
import { processColor } from '@/lib/schedule/processColor';
import { drawWeeks, laneHeightIn, weeksHeight } from './drawWeeks';
import { fitted } from './fitText';
import { CONTENT_WIDTH, lines, PAGE, type Page, pageOf, rect, rule, type Shape } from './Page';
import { FOOT_TOP, pageFoot } from './pageFoot';
import type { PageSource } from './PageSource';
import { scheduleWeeks } from './scheduleWeeks';

const CALENDAR_TOP = 158;
const LIST_GAP = 16;
/** The lowest lane whose name can still be read on paper. */
const LOWEST_LANE = 15;
/** The list of processes is left out sooner than make lanes lower than this. */
const EASY_LANE = 27;
const MOST_IN_ONE_COLUMN = 5;

function drawHeading({ plan, processes, format }: PageSource): Shape[] {
  const { margin } = PAGE;
  const span = spanOf(processes);
  const title = { fontSize: 30, fontWeight: '700' } as const;
  const site = dotted(plan.address, plan.workHours);
  return [
    ...lines([format.t('pages.schedule')], margin, 62, title),
    ...fitted(
      plan.name,
      PAGE.width - margin,
      62,
      { width: CONTENT_WIDTH - 250, height: 46 },
      { ...title, fontSize: 22, textAnchor: 'end' },
    ),
    rule(88, colors.primary, 2),
    ...lines(span ? [format.span(span.start, span.end)] : [], margin, site ? 109 : 122, {
      fontSize: 17,
      fontWeight: '700',
    }),
    ...fitted(
      site,
      margin,
      137,
      { width: CONTENT_WIDTH, height: 34 },
      { fontSize: 14, fill: colors.secondary },
    ),
  ];
}

interface ListLayout {
  columns: number;
  rows: number;
  rowHeight: number;
}

function listLayout(count: number): ListLayout {
  const columns = count <= MOST_IN_ONE_COLUMN ? 1 : count <= 14 ? 2 : 3;
  return { columns, rows: Math.ceil(count / columns), rowHeight: columns === 1 ? 60 : 44 };
}

/** Each process's full name and days, so that a crew finds its own at once. */
function drawList(top: number, layout: ListLayout, source: PageSource): Shape[] {
  const { processes, calendar, format } = source;
  const { columns, rows, rowHeight } = layout;
  const width = CONTENT_WIDTH / columns;
  const fontSize = columns === 1 ? 18 : 14;
  return inDateOrder(processes).flatMap((process, index) => {
    const x = PAGE.margin + Math.floor(index / rows) * width;
    const y = top + (index % rows) * rowHeight;
    const text = (words: string, share: number, type: Parameters<typeof fitted>[4]): Shape[] =>
      fitted(words, x + 13, y + rowHeight * share, { width: width - 20, height: 0 }, type);
    return [
      rect({ x, y: y + 5, width: 5, height: rowHeight - 10 }, processColor(process), { rx: 2 }),
      ...text(format.processName(process), 0.3, { fontSize, fontWeight: '700' }),
      ...text(onSiteText(process, calendar, format), 0.7, {
        fontSize: fontSize - 2,
        fill: colors.secondary,
      }),
    ];
  });
}

/** The 공정표. It holds no prices or phone numbers. Null if it cannot be read on one page. */
export function drawSchedulePage(source: PageSource): Page | null {
  const { processes, calendar, format } = source;
  const weeks = scheduleWeeks(processes, calendar);
  const room = FOOT_TOP - CALENDAR_TOP;
  const list = listLayout(processes.length);
  const besideList = laneHeightIn(room - LIST_GAP - list.rows * list.rowHeight, weeks);
  const hasList = besideList >= EASY_LANE;
  const laneHeight = Math.floor(hasList ? besideList : laneHeightIn(room, weeks));
  if (laneHeight < LOWEST_LANE) return null;

  const listTop = CALENDAR_TOP + weeksHeight(weeks, laneHeight) + LIST_GAP;
  return pageOf(format.t('pages.schedule'), [
    ...drawHeading(source),
    ...drawWeeks(weeks, CALENDAR_TOP, laneHeight, source),
    ...(hasList ? drawList(listTop, list, source) : []),
    ...pageFoot(source),
  ]);
}
