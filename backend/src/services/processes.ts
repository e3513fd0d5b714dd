import {
  processDetailsSchema,
  type PlanProcess,
  type ProcessPatch,
  type ScheduledProcess,
  type ScheduleSave,
} from '@chagok/contract';
import { compiledOnce } from '../database/compiledOnce';
import type { Database } from '../database/openDatabase';
import { Refusal } from '../Refusal';
import { loadPlan, storePlan } from './plans';
import { bury, matching, requireOwn, type Owner, type Selection } from './records';
import type { Write } from './write';

const DETAILS = processDetailsSchema.keyof().options;

export async function listProcesses(db: Database, selection: Selection): Promise<PlanProcess[]> {
  const rows = await db
    .selectFrom('processes')
    .select('json')
    .where(matching(selection))
    .orderBy('rank')
    .orderBy('id')
    .execute();
  return rows.map(({ json }) => JSON.parse(json));
}

const scheduleRows = compiledOnce(['userId', 'planId'], (db, { userId, planId }) =>
  db
    .selectFrom('plans')
    .innerJoin('processes', 'processes.planId', 'plans.id')
    .select('json')
    .where('plans.id', '=', planId)
    .where('plans.userId', '=', userId)
    .orderBy('rank')
    .orderBy('processes.id'),
);

/** A plan's processes in rank order, as a JSON array that is ready to send. */
export async function readScheduleJson(owner: Owner, planId: string): Promise<string> {
  const rows = await scheduleRows(owner.db, { userId: owner.userId, planId });
  if (rows.length === 0) await requireOwn(owner, { kind: 'plan', id: planId });
  return `[${rows.map(({ json }) => json).join(',')}]`;
}

/** Gives the ids that were stored. One that belongs to another plan is passed over. */
async function storeProcesses({ db, stamp }: Write, processes: PlanProcess[]): Promise<string[]> {
  const stored = await db
    .insertInto('processes')
    .values(
      processes.map((process) => {
        const { id, planId, rank } = process;
        return { ...stamp, id, planId, rank, json: JSON.stringify(process) };
      }),
    )
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) => ({
          version: ref('excluded.version'),
          rank: ref('excluded.rank'),
          json: ref('excluded.json'),
        }))
        .whereRef('processes.planId', '=', 'excluded.planId'),
    )
    .returning('id')
    .execute();
  return stored.map(({ id }) => id);
}

/** Details are edited one at a time, perhaps on another device, so a save leaves them alone. */
function withDetailsOf(stored: PlanProcess | undefined, sent: ScheduledProcess): ScheduledProcess {
  return stored
    ? { ...sent, ...Object.fromEntries(DETAILS.map((name) => [name, stored[name]])) }
    : sent;
}

async function replaceProcesses(
  write: Write,
  planId: string,
  sent: ScheduledProcess[],
): Promise<void> {
  const { db, userId } = write;
  const before = new Map((await listProcesses(db, { planId })).map((one) => [one.id, one]));
  const ids = sent.map(({ id }) => id);
  await bury(
    write,
    'process',
    [...before.keys()].filter((id) => !ids.includes(id)),
  );
  if (sent.length === 0) return;

  const processes = sent.map((one) => ({ ...withDetailsOf(before.get(one.id), one), planId }));
  const storedIds = await storeProcesses(write, processes);
  const foreign = ids.findIndex((id) => !storedIds.includes(id));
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
  await replaceProcesses(write, planId, processes);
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
  const stored = await listProcesses(write.db, { planId, id });
  await storeProcesses(
    write,
    stored.map((process) => ({ ...process, ...patch })),
  );
}
