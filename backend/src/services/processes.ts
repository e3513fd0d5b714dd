import { patchedProcess, type PlanProcess, type ProcessPatch } from '@chagok/contract';
import { compiledOnce } from '../database/compiledOnce';
import { JsonText } from '../database/JsonText';
import type { Database } from '../database/openDatabase';
import { Refusal } from '../Refusal';
import { setPaidSum } from './payments';
import { matching, requireOwn, type Owner, type Selection } from './records';
import type { Write } from './write';

/** In rank order. */
export async function listProcessTexts(
  db: Database,
  selection: Selection,
): Promise<JsonText<PlanProcess>[]> {
  const rows = await db
    .selectFrom('processes')
    .select('json')
    .where(matching(selection))
    .orderBy('rank')
    .orderBy('id')
    .execute();
  return rows.map(({ json }) => new JsonText(json));
}

export async function listProcesses(db: Database, selection: Selection): Promise<PlanProcess[]> {
  return (await listProcessTexts(db, selection)).map((process) => process.parse());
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

/** A plan's processes in rank order. Refuses a plan that is not the owner's. */
export async function readSchedule(owner: Owner, planId: string): Promise<JsonText<PlanProcess>[]> {
  const rows = await scheduleRows(owner.db, { userId: owner.userId, planId });
  if (rows.length === 0) await requireOwn(owner, { kind: 'plan', id: planId });
  return rows.map(({ json }) => new JsonText(json));
}

/** Gives the ids that were stored. One that belongs to another plan is passed over. */
export async function storeProcesses(
  { db, stamp }: Write,
  processes: PlanProcess[],
): Promise<string[]> {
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
