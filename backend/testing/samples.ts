import { randomUUID } from 'node:crypto';
import type {
  DefectCreate,
  ExpenseCreate,
  ItemCreate,
  ItemKind,
  PlanCreate,
  ScheduledProcess,
  ScheduleSave,
} from '@chagok/contract';
import {
  catalogue,
  editSchedule,
  emptySchedule,
  OWN_CODE,
  workCalendar,
  type ScheduleEdit,
} from '@chagok/scheduler';
import sharp from 'sharp';

const START_DATE = '2027-04-26';
const AREA_M2 = 84.9;

export function newPlan(fields: Partial<PlanCreate> = {}): PlanCreate {
  const plan = { name: '우리 집', startDate: START_DATE, budgetKrw: 38_000_000, areaM2: AREA_M2 };
  return { id: randomUUID(), ...plan, moveInDate: null, ...fields };
}

/** The catalogue's first `count` processes, and past its end, the user's own. */
export function newProcesses(
  count: number,
  fields: Partial<ScheduledProcess> = {},
): ScheduledProcess[] {
  const edits = Array.from({ length: count }, (_, index): ScheduleEdit => {
    const code = catalogue[index]?.code;
    return code
      ? { type: 'pick', id: randomUUID(), code }
      : {
          type: 'add',
          id: randomUUID(),
          code: OWN_CODE,
          name: `작업 ${index}`,
          workDays: 1,
          afterId: null,
        };
  });
  const empty = emptySchedule({ startDate: START_DATE, areaM2: AREA_M2 });
  return editSchedule(empty, edits, workCalendar([])).processes.map((one) => ({
    ...one,
    ...fields,
  }));
}

export function newSave(
  baseRevision: string,
  processes: ScheduledProcess[],
  fields: Partial<ScheduleSave> = {},
): ScheduleSave {
  const plan = { status: 'saved', startDate: START_DATE, areaM2: AREA_M2 } as const;
  return { baseRevision, revision: randomUUID(), ...plan, processes, ...fields };
}

export function newExpense(fields: Partial<ExpenseCreate> = {}): ExpenseCreate {
  return {
    id: randomUUID(),
    category: 'food',
    amountKrw: 8000,
    date: START_DATE,
    memo: '간식',
    ...fields,
  };
}

export function newItems(processId: string): { [Kind in ItemKind]: ItemCreate<Kind> } {
  const crew = { contactName: '타일 팀', contactPhone: '010-0000-0000' };
  const quote = { crewName: crew.contactName, phone: crew.contactPhone, note: '자재 포함' };
  const job = { code: 'tiling', name: '', secondVisit: false };
  const money = { processId, amountKrw: 300_000 };
  return {
    quote: { id: randomUUID(), ...money, ...quote },
    payment: { id: randomUUID(), ...money, label: '잔금', date: START_DATE, isPaid: false },
    tick: { id: randomUUID(), key: 'notice', doneOn: START_DATE },
    call: { id: randomUUID(), processId, ...job, ...crew, toldDates: [START_DATE], toldOn: null },
  };
}

export function newDefect(photoPaths: string[], fields: Partial<DefectCreate> = {}): DefectCreate {
  const defect = {
    type: 'crack',
    location: '안방 욕실 벽',
    notes: '샤워기 아래 타일에 금이 갔어요.',
  } as const;
  return { id: randomUUID(), ...defect, status: 'open', photoPaths, ...fields };
}

export function plainImage(width = 64, height = 48): ReturnType<typeof sharp> {
  return sharp({ create: { width, height, channels: 3, background: '#94a3b8' } });
}

export function plainJpeg(): Promise<Buffer> {
  return plainImage().jpeg().toBuffer();
}
