import { ITEM_KINDS, type Changes } from '@chagok/contract';
import { instant } from '../clock';
import { inSnapshot } from '../database/openDatabase';
import type { UserRow } from '../database/tables';
import type { Caller, Context } from './Context';
import { listDefects } from './defects';
import { listExpenses } from './expenses';
import { listOffDays } from './offDays';
import { listItems } from './planItems';
import { listPlans } from './plans';
import { listProcesses } from './processes';
import { matching } from './records';
import { listActiveShares } from './shares';
import { loadUserRow, toUser } from './users';

function cursorOf({ epoch, version }: UserRow): string {
  return `${epoch}.${version}`;
}

/** The version that a cursor stands for, unless it comes from another history than the account's. */
function versionOf(cursor: string | undefined, account: UserRow): number | undefined {
  const [, epoch, version] = /^(.+)\.(\d+)$/.exec(cursor ?? '') ?? [];
  return epoch === account.epoch && Number(version) <= account.version
    ? Number(version)
    : undefined;
}

/** What changed in the account after `cursor`; undefined when nothing did. */
export async function readChanges(
  { db, clock }: Context,
  { userId, protocol = 1 }: Caller,
  cursor: string | undefined,
): Promise<Changes | undefined> {
  if (cursor === cursorOf(await loadUserRow(db, userId))) return undefined;

  return inSnapshot(db, async (trx) => {
    const account = await loadUserRow(trx, userId);
    const since = versionOf(cursor, account);
    const changed = { userId, since };
    const full = since === undefined;
    return {
      cursor: cursorOf(account),
      full,
      user: toUser(account),
      plans: await listPlans(trx, changed),
      processes: await listProcesses(trx, changed),
      expenses: await listExpenses(trx, changed),
      defects: await listDefects(trx, changed),
      shares: await listActiveShares(trx, changed, instant(clock)),
      offDays: await listOffDays(trx, changed),
      quotes: await listItems(trx, 'quote', changed),
      payments: await listItems(trx, 'payment', changed),
      ticks: await listItems(trx, 'tick', changed),
      calls: await listItems(trx, 'call', changed),
      deleted: full
        ? []
        : await trx
            .selectFrom('tombstones')
            .select(['kind', 'id'])
            .where(matching(changed))
            // Version 1 refuses the whole answer over a kind that it does not know.
            .$if(protocol < 2, (query) => query.where('kind', 'not in', ITEM_KINDS))
            .execute(),
    };
  });
}
