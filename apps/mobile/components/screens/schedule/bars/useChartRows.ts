import { useMemo } from 'react';
import { useLagging } from '@/lib/feedback/useLagging';
import { useFormat } from '@/lib/i18n/useFormat';
import { holdOf } from '@/lib/schedule/holdOf';
import type { ScheduleView } from '@/lib/schedule/scheduleView';
import { type PinPreview, previewPin } from './pinPreview';
import { type ChartRow, freshInView, rowsOf } from './rows';
import type { Held } from './useBarDrag';

interface ChartRows {
  /** Every row as the draft has it, a moment after an edit. There are none in the first frame. */
  rows: ChartRow[];
  /** What to draw now. */
  drawn: ChartRow[];
  preview: PinPreview | null;
  /** What holds each process of a flexible plan, by its id. It comes with `rows`. */
  holds: ReadonlyMap<string, string>;
}

const NO_ROWS: ChartRow[] = [];

/**
 * Only the rows on screen answer an edit at once or follow a drag, so either costs much the same
 * with 100 processes as with 10.
 */
export function useChartRows(
  view: ScheduleView,
  held: Held | null,
  [from, to]: [number, number],
): ChartRows {
  const { schedule, risks, stored } = view;
  const current = useMemo(
    () => rowsOf(schedule.processes, risks, stored),
    [schedule, risks, stored],
  );
  const rows = useLagging(current, NO_ROWS);
  const preview = useMemo(() => held && previewPin(view, held.id, held.date), [view, held]);
  const drawn = useMemo(() => {
    const fresh = preview ? rowsOf(preview.processes, preview.risks, stored) : current;
    const shown = fresh === rows ? [...rows] : freshInView(fresh, rows, [from, to]);
    // Each is placed by its row. In a steady order, none has to be taken out and put back.
    return shown.sort((first, second) => first.process.rank - second.process.rank);
  }, [current, rows, preview, stored, from, to]);
  const lagging = useLagging<ScheduleView | null>(view, null);
  const format = useFormat();
  const holds = useMemo(() => {
    const texts = lagging?.schedule.processes.map(
      (process) => [process.id, holdOf(process, lagging, format)?.text ?? ''] as const,
    );
    return new Map(texts);
  }, [lagging, format]);
  return { rows, drawn, preview, holds };
}
