import type { ScheduledProcess } from '@chagok/contract';
import {
  type Arranged,
  earliestStart,
  notInThePast,
  placed,
  type Placed,
  startedOf,
} from '../arrange';
import { type IsoDate, toDate, toDay } from '../days';
import { warningsOn } from '../findWarnings';
import { isStarted, startingOn, withOverruns } from '../rules/dated';
import { constraintsIn, safeStartOfRow } from '../rules/inOrder';
import { crewCalendar, type WorkCalendar } from '../workCalendar';
import { type Risk, risksOn } from './risks';
import type { Schedule } from './schedule';

/** An unstarted process of a plan in order, beneath rows that have their final dates. */
export interface Row {
  index: number;
  id: string;
  /** Sets or lifts its pin, and gives its start. The rows below follow the last call. */
  pin(date: IsoDate | null): IsoDate;
  risks(): Risk[];
  earliestSafeStart(): IsoDate;
}

/**
 * For changing many pins: a pin never troubles a row above it, so one pass does what would
 * otherwise take a new arrangement for each.
 */
export function* rowsFromTheTop(
  arranged: Schedule,
  calendar: WorkCalendar,
  today: IsoDate,
): Generator<Row> {
  const processes = [...arranged.processes];
  const overrun = [...withOverruns(arranged, calendar, today).processes];
  const views = {
    schedule: { ...arranged, processes },
    asOfToday: { ...arranged, processes: overrun },
  };
  const constraintsOf = constraintsIn(processes);
  const inputs = overrun.map(constraintsOf);
  const started = startedOf(processes.map(constraintsOf));
  const above: Placed[] = [];

  for (const [index, given] of arranged.processes.entries()) {
    const process = (): ScheduledProcess => processes[index] as ScheduledProcess;
    const input = (): Arranged => inputs[index] as Arranged;

    const pin = (pinnedStart: IsoDate | null): IsoDate => {
      const pinned = { ...given, pinnedStart };
      const crew = crewCalendar(pinned, calendar);
      const { day } = earliestStart(input(), above, started, toDay(arranged.startDate));
      const free = notInThePast(crew.firstWorkDay(day), given.start, toDay(today), crew);
      const moved = startingOn(pinned, pinnedStart ? toDay(pinnedStart) : free, calendar);
      processes[index] = overrun[index] = moved;
      inputs[index] = constraintsOf(moved, index);
      return moved.start;
    };

    if (!isStarted(given)) {
      pin(given.pinnedStart);
      yield {
        index,
        id: given.id,
        pin,
        risks: () => risksOn(process(), warningsOn(input(), inputs), views, calendar),
        earliestSafeStart() {
          const from = Math.max(toDay(today), toDay(process().start));
          return toDate(safeStartOfRow(process(), inputs, from, calendar));
        },
      };
    }
    above.push(placed(input(), process()));
  }
}
