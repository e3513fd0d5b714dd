import { LIMITS, savedProcess, type ScheduleSave } from '@chagok/contract';
import { Refusal } from '../Refusal';
import { settlePayments } from './paidSums';
import { loadPlan, storePlan } from './plans';
import { listProcesses, storeProcesses } from './processes';
import { bury } from './records';
import type { Write } from './write';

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
  await settlePayments(write, planId, added);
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
