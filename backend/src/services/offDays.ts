import { LIMITS, type OffDay, type OffDayCreate } from '@chagok/contract';
import type { Database } from '../database/openDatabase';
import { inOrder, type Page } from '../database/pages';
import { Refusal } from '../Refusal';
import { bury, countOf, isNew, isStillThere, matching, type Selection } from './records';
import type { Write } from './write';

export async function listOffDays(
  db: Database,
  selection: Selection,
  page?: Page<OffDay>,
): Promise<OffDay[]> {
  const rows = await db
    .selectFrom('offDays')
    .select(['id', 'date', 'label'])
    .where(matching(selection))
    .$call(inOrder(['date', 'id'], page))
    .execute();
  return rows.map((row) => ({ ...row, source: 'custom' }));
}

export async function createOffDay(write: Write, offDay: OffDayCreate): Promise<void> {
  if (!(await isNew(write, { kind: 'offDay', id: offDay.id }))) return;
  if ((await countOf(write.db, 'offDay', { userId: write.userId })) >= LIMITS.offDaysPerUser) {
    const message = `An account holds at most ${LIMITS.offDaysPerUser} off days.`;
    throw new Refusal('off_day_limit', message);
  }
  await write.db
    .insertInto('offDays')
    .values({ ...offDay, ...write.stamp })
    .execute();
}

export async function deleteOffDay(write: Write, id: string): Promise<void> {
  if (await isStillThere(write, { kind: 'offDay', id })) await bury(write, 'offDay', [id]);
}
