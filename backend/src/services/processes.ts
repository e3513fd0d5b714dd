import {
  LIMITS,
  paidSum,
  patchedProcess,
  processOfItem,
  savedProcess,
  type Payment,
  type PlanProcess,
  type ProcessPatch,
  type ScheduleSave,
} from '@chagok/contract';
import { compiledOnce } from '../database/compiledOnce';
import type { Database } from '../database/openDatabase';
import { Refusal } from '../Refusal';
import { paymentsOf, setPaidSum } from './payments';
import { listItems } from './planItems';
import { loadPlan, storePlan } from './plans';
import { bury, countOf, matching, requireOwn, type Owner, type Selection } from './records';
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

async function storePaidSum(
  write: Write,
  process: PlanProcess,
  payments: Payment[],
): Promise<void> {
  const paidKrw = Math.min(paidSum(payments), LIMITS.maxKrw);
  if (process.paidKrw !== paidKrw) await storeProcesses(write, [{ ...process, paidKrw }]);
}

/** Changes one payment, and keeps `paidKrw` right on the process that it had and the one it has. */
export async function changePayment(
  write: Write,
  payment: { planId: string; id: string },
  change: () => Promise<void>,
): Promise<void> {
  const before = await listItems(write.db, 'payment', payment);
  await change();
  const after = await listItems(write.db, 'payment', payment);
  const processes = await listProcesses(write.db, { planId: payment.planId });
  for (const process of new Set([...before, ...after].map((it) => processOfItem(it, processes)))) {
    if (process) await storePaidSum(write, process, await paymentsOf(write, process));
  }
}

/** A new process may have payments already, or bring a figure that becomes its first. */
async function settlePayments(write: Write, planId: string, added: PlanProcess[]): Promise<void> {
  const hasAny = (await countOf(write.db, 'payment', { planId })) > 0;
  for (const process of added) {
    const payments = hasAny ? await paymentsOf(write, process) : [];
    if (payments.length > 0) await storePaidSum(write, process, payments);
    else if (process.paidKrw > 0) await setPaidSum(write, process, process.paidKrw);
  }
}

async function replaceProcesses(
  write: Write,
  planId: string,
  { processes: sent, removed }: ScheduleSave,
): Promise<void> {
  const { db, userId } = write;
  const before = new Map((await listProcesses(db, { planId })).map((one) => [one.id, one]));
  const ids = sent.map(({ id }) => id);
  const leftOut = [...before.keys()].filter((id) => !ids.includes(id));
  const leaving = leftOut.filter((id) => removed?.includes(id) ?? true);
  if (sent.length + leftOut.length - leaving.length > LIMITS.processesPerPlan) {
    throw new Refusal('invalid', `processes: at most ${LIMITS.processesPerPlan}`, 'processes');
  }
  await bury(write, 'process', leaving);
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
  const { baseRevision, revision, processes, removed, ...fields } = save;
  const plan = await loadPlan(write, planId);
  if (revision === baseRevision) {
    throw new Refusal('invalid', 'revision: must differ from baseRevision', 'revision');
  }
  if (revision === plan.revision) return;
  if (baseRevision !== plan.revision) {
    const message = 'The schedule was changed elsewhere after this one was read.';
    throw new Refusal('stale_revision', message, 'baseRevision');
  }
  await replaceProcesses(write, planId, save);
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
  const [process] = patched;
  if (process && patch.paidKrw !== undefined) await setPaidSum(write, process, patch.paidKrw);
}
