import {
  patchedProcess,
  savedProcess,
  type PlanProcess,
  type ProcessPatch,
  type ScheduleSave,
  type SentProcess,
} from '@chagok/contract';
import { compiledOnce } from '../database/compiledOnce';
import type { Database } from '../database/openDatabase';
import { Refusal } from '../Refusal';
import { paidSums, setPaidSum } from './payments';
import { loadPlan, storePlan } from './plans';
import { bury, matching, requireOwn, type Owner, type Selection } from './records';
import type { Write } from './write';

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

/** Keeps each process's `paidKrw` equal to its payments. */
export async function refreshPaidSums(write: Write, planId: string): Promise<void> {
  const sums = await paidSums(write, planId);
  const changed = (await listProcesses(write.db, { planId })).flatMap((process) => {
    const paidKrw = sums.get(process.id) ?? 0;
    return paidKrw === process.paidKrw ? [] : { ...process, paidKrw };
  });
  if (changed.length > 0) await storeProcesses(write, changed);
}

/** A new process may have payments already, or bring a figure that becomes its first. */
async function settlePayments(write: Write, planId: string, added: PlanProcess[]): Promise<void> {
  const sums = await paidSums(write, planId);
  for (const { id, paidKrw } of added) {
    if (paidKrw > 0 && !sums.has(id)) await setPaidSum(write, planId, id, paidKrw);
  }
  if (added.some(({ id }) => sums.has(id))) await refreshPaidSums(write, planId);
}

async function replaceProcesses(write: Write, planId: string, sent: SentProcess[]): Promise<void> {
  const { db, userId } = write;
  const before = new Map((await listProcesses(db, { planId })).map((one) => [one.id, one]));
  const ids = sent.map(({ id }) => id);
  await bury(
    write,
    'process',
    [...before.keys()].filter((id) => !ids.includes(id)),
  );
  if (sent.length === 0) return;

  const processes = sent.map((one) => ({ ...savedProcess(before.get(one.id), one), planId }));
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
  const added = processes.filter(({ id }) => !before.has(id));
  if (added.length > 0) await settlePayments(write, planId, added);
}

/** Stores the dates as sent. Arranging is the device's job, and the user's decision. */
export async function saveSchedule(
  write: Write,
  planId: string,
  save: ScheduleSave,
): Promise<void> {
  const { baseRevision, revision, processes, ...fields } = save;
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
  await storePlan(write, planId, { ...fields, revision, status });
}

export async function updateProcess(
  write: Write,
  planId: string,
  id: string,
  patch: ProcessPatch,
): Promise<void> {
  await requireOwn(write, { kind: 'process', id, planId });
  const stored = await listProcesses(write.db, { planId, id });
  const patched = stored.map((process) => patchedProcess(process, patch));
  if (patched.some(({ actualStart, actualEnd }) => actualEnd && actualEnd < (actualStart ?? ''))) {
    throw new Refusal('invalid', 'actualEnd: must not be before actualStart', 'actualEnd');
  }
  await storeProcesses(write, patched);
  if (patch.paidKrw !== undefined) await setPaidSum(write, planId, id, patch.paidKrw);
}
