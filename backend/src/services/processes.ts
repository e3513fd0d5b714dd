import {
  processDetailsSchema,
  processSchema,
  scheduledProcessSchema,
  type PlanProcess,
  type ProcessPatch,
  type ScheduledProcess,
  type ScheduleSave,
} from '@chagok/contract';
import type { Database } from '../database/openDatabase';
import type { ProcessRow } from '../database/tables';
import { Refusal } from '../Refusal';
import { loadPlan, storePlan } from './plans';
import { bury, matching, requireOwn, type Selection } from './records';
import type { Write } from './write';

const COLUMNS = processSchema.keyof().options;

/** What a schedule save sets on a process that exists already. Its details are left alone. */
const SCHEDULE_COLUMNS = scheduledProcessSchema
  .keyof()
  .options.filter((column) => column !== 'id' && !(column in processDetailsSchema.shape));

function toProcess(row: ProcessRow): PlanProcess {
  return {
    ...row,
    secondVisit: row.secondVisit === 1,
    workDaysEdited: row.workDaysEdited === 1,
    waitIsCalendar: row.waitIsCalendar === 1,
    waitEdited: row.waitEdited === 1,
    acceptedWarnings: JSON.parse(row.acceptedWarnings),
  };
}

function toRow(process: ScheduledProcess, planId: string): ProcessRow {
  return {
    ...process,
    planId,
    secondVisit: process.secondVisit ? 1 : 0,
    workDaysEdited: process.workDaysEdited ? 1 : 0,
    waitIsCalendar: process.waitIsCalendar ? 1 : 0,
    waitEdited: process.waitEdited ? 1 : 0,
    acceptedWarnings: JSON.stringify(process.acceptedWarnings),
  };
}

export async function listProcesses(db: Database, selection: Selection): Promise<PlanProcess[]> {
  const rows = await db
    .selectFrom('processes')
    .select(COLUMNS)
    .where(matching(selection))
    .orderBy('rank')
    .orderBy('id')
    .execute();
  return rows.map(toProcess);
}

async function storeProcesses(
  { db, userId, stamp }: Write,
  planId: string,
  processes: ScheduledProcess[],
): Promise<void> {
  const ids = processes.map(({ id }) => id);
  const stored = await db
    .insertInto('processes')
    .values(processes.map((process) => ({ ...toRow(process, planId), ...stamp })))
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({
          ...Object.fromEntries(SCHEDULE_COLUMNS.map((name) => [name, eb.ref(`excluded.${name}`)])),
          version: stamp.version,
        }))
        .where('processes.planId', '=', planId),
    )
    .returning('id')
    .execute();
  // The upsert passes over an id that belongs to another plan.
  const foreign = ids.findIndex((id) => !stored.some((row) => row.id === id));
  if (foreign >= 0) {
    throw new Refusal('not_found', 'There is no such process.', `processes.${foreign}.id`);
  }
  // Undo brings a removed process back under its old id.
  await db
    .deleteFrom('tombstones')
    .where((eb) => eb.and({ userId, kind: 'process' }))
    .where('id', 'in', ids)
    .execute();
}

/** Stores the dates as sent. Arranging is the device's job, and the user's decision. */
export async function saveSchedule(
  write: Write,
  planId: string,
  save: ScheduleSave,
): Promise<void> {
  const { baseRevision, revision, startDate, areaM2, processes } = save;
  const plan = await loadPlan(write, planId);
  if (revision === baseRevision) {
    throw new Refusal('invalid', 'revision: must differ from baseRevision', 'revision');
  }
  if (revision === plan.revision) return;
  if (baseRevision !== plan.revision) {
    const message = 'The schedule was changed elsewhere after this one was read.';
    throw new Refusal('stale_revision', message, 'baseRevision');
  }

  const kept = new Set(processes.map(({ id }) => id));
  const before = await write.db
    .selectFrom('processes')
    .select('id')
    .where('planId', '=', planId)
    .execute();
  await bury(
    write,
    'process',
    before.map(({ id }) => id).filter((id) => !kept.has(id)),
  );
  if (processes.length > 0) await storeProcesses(write, planId, processes);
  const status = plan.status === 'saved' ? 'saved' : save.status;
  await storePlan(write, planId, { startDate, areaM2, revision, status });
}

export async function updateProcess(
  write: Write,
  planId: string,
  id: string,
  patch: ProcessPatch,
): Promise<void> {
  await requireOwn(write, { kind: 'process', id, planId });
  await write.db
    .updateTable('processes')
    .set({ ...patch, version: write.stamp.version })
    .where('id', '=', id)
    .execute();
}
