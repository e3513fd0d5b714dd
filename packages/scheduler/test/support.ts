import fc from 'fast-check';
import {
  addDays,
  catalogue,
  editSchedule,
  emptySchedule,
  findRisks,
  scheduleFrom,
  OWN_CODE,
  publicHolidays,
  type ScheduleEdit,
  workCalendar,
} from '../src';

export const holidayDates = publicHolidays.map(({ date }) => date);
export const calendar = workCalendar(holidayDates);
export const seeded = { seed: 20270106, numRuns: 300 };

/** Each process has its code as its id. */
export function scheduleOf(
  codes,
  { startDate = '2027-03-08', areaM2 = 84, arrangement = 'inOrder' } = {},
) {
  return edit({ ...emptySchedule({ startDate, areaM2 }), arrangement }, ...codes.map(pick));
}

export const edit = (schedule, ...edits: ScheduleEdit[]) => editSchedule(schedule, edits, calendar);
export const pick = (code): ScheduleEdit => ({ type: 'pick', id: code, code });
export const pin = (id, date): ScheduleEdit => ({ type: 'pin', id, date });
export const own = (id, workDays, afterId): ScheduleEdit => ({
  type: 'add',
  id,
  code: OWN_CODE,
  name: id,
  workDays,
  afterId,
});
export const get = (schedule, id) => schedule.processes.find((process) => process.id === id);
export const order = (schedule) => schedule.processes.map(({ id }) => id);
export const datesOf = (schedule, id) => `${get(schedule, id).start} ${get(schedule, id).end}`;

export function withDetails(schedule, id, details) {
  const processes = schedule.processes.map((it) => (it.id === id ? { ...it, ...details } : it));
  return { ...schedule, processes };
}

/** Lays real dates on a process, and moves nothing else. */
export function withFacts(schedule, id, actualStart, actualEnd = null) {
  const facts = { status: actualEnd ? 'done' : 'doing', actualStart, actualEnd };
  return scheduleFrom(schedule, withDetails(schedule, id, facts).processes, calendar);
}

export const risksIn = (schedule) => findRisks(schedule, calendar);
export const risksOf = (schedule) =>
  risksIn(schedule).map((it) => `${it.process.id} ${it.kind} ${it.other.id}`);

const codes = catalogue.map(({ code }) => code);
const anyCode = fc.constantFrom(...codes);
export const anyDate = fc.integer({ min: -10, max: 90 }).map((days) => addDays('2027-04-19', days));

export const anyUnpinnedSchedule = fc
  .tuple(fc.subarray(codes, { minLength: 1 }), anyDate, fc.integer({ min: 10, max: 2500 }))
  .map(([picked, startDate, tenths]) => scheduleOf(picked, { startDate, areaM2: tenths / 10 }));

const editOf = (type, fields) => fc.record({ type: fc.constant(type), id: anyCode, ...fields });

export const anyEdit = fc.oneof(
  { weight: 5, arbitrary: editOf('pin', { date: fc.option(anyDate) }) },
  editOf('workDays', { workDays: fc.option(fc.integer({ min: 1, max: 12 })) }),
  editOf('wait', {
    wait: fc.option(fc.record({ waitDays: fc.nat(9), waitIsCalendar: fc.boolean() })),
  }),
  editOf('move', { by: fc.constantFrom(-1, 1) }),
  editOf('remove', {}),
  editOf('restoreOrder', {}),
  anyCode.map(pick),
  fc.record({ type: fc.constant('plan'), startDate: anyDate }),
  fc.record({
    type: fc.constant('add'),
    id: fc.uuid(),
    code: fc.constantFrom(OWN_CODE, 'carpentry', 'painting'),
    name: fc.constant(''),
    workDays: fc.integer({ min: 1, max: 4 }),
    afterId: fc.option(anyCode),
  }),
);

/** With pins, reorderings, own work, and its first processes started or done as planned. */
export const anySchedule = fc
  .tuple(
    anyUnpinnedSchedule,
    fc.array(anyEdit, { maxLength: 10, size: 'max' }),
    fc.array(fc.boolean(), { maxLength: 4 }),
  )
  .map(([schedule, edits, marks]) => {
    const edited = edit(schedule, ...edits);
    return edited.processes
      .slice(0, marks.length)
      .reduce(
        (it, { id, start, end }, index) => withFacts(it, id, start, marks[index] ? end : null),
        edited,
      );
  });
