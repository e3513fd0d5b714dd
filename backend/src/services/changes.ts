import { ITEM_KINDS, type Changes, type ItemKind, type RECORD_LISTS } from '@chagok/contract';
import { instant } from '../clock';
import type { JsonText } from '../database/JsonText';
import { inSnapshot, type Database } from '../database/openDatabase';
import { inOrder, readList, type List, type Page } from '../database/pages';
import { Refusal } from '../Refusal';
import type { Caller, Context } from './Context';
import { listMissingPhotos } from './defectPhotos';
import { listDefects } from './defects';
import { listExpenses } from './expenses';
import { cursorOf, forkOf, versionOf } from './history';
import { listOffDays } from './offDays';
import { listItems } from './planItems';
import { listPlans } from './plans';
import { listProcessTexts } from './processes';
import { matching, type Selection } from './records';
import { listActiveShares } from './shares';
import { loadUserRow, toUser } from './users';

type Deletion = Changes['deleted'][number];

type StoredAsJson = (typeof RECORD_LISTS)['process' | ItemKind];

type PagedChanges = {
  [Name in keyof Changes]: Changes[Name] extends (infer Item)[]
    ? List<Name extends StoredAsJson ? JsonText<Item> : Item>
    : Changes[Name];
};

function listDeletions(
  db: Database,
  selection: Selection,
  { upTo, protocol }: { upTo: number; protocol: number },
  page: Page<Deletion>,
): Promise<Deletion[]> {
  return (
    db
      .selectFrom('tombstones')
      .select(['kind', 'id'])
      .where(matching(selection))
      .where('version', '<=', upTo)
      // Version 1 refuses the whole answer over a kind that it does not know.
      .$if(protocol < 2, (query) => query.where('kind', 'not in', ITEM_KINDS))
      .$call(inOrder(['kind', 'id'], page))
      .execute()
  );
}

/**
 * What changed in the account after `cursor`; undefined when nothing did. The plans, their
 * processes and each list's first page are of the cursor's moment. A later page may be newer, and
 * what is newer in it comes again with the next call.
 */
export async function readChanges(
  { db, clock }: Context,
  { userId, protocol = 1, seen, tell }: Caller,
  cursor: string | undefined,
): Promise<PagedChanges | undefined> {
  const latest = await loadUserRow(db, userId);
  if (seen !== undefined && (await versionOf(db, latest, seen)) === undefined) {
    tell?.(await forkOf(db, latest, seen));
    throw new Refusal('history_lost', 'The server has gone back to before that cursor.');
  }
  if (cursor === cursorOf(latest)) return undefined;

  return inSnapshot(db, async (trx) => {
    const account = await loadUserRow(trx, userId);
    const since = cursor ? await versionOf(trx, account, cursor) : undefined;
    const changed = { userId, since };
    const full = since === undefined;

    const list = <Item>(
      read: (from: Database, page: Page<Item>) => Promise<Item[]>,
    ): Promise<List<Item>> =>
      readList<Item>(
        (page) => read(page.after ? db : trx, page),
        () => loadUserRow(db, userId),
      );

    return {
      cursor: cursorOf(account),
      full,
      user: toUser(account),
      plans: await listPlans(trx, changed),
      processes: await listProcessTexts(trx, changed),
      expenses: await list((from, page) => listExpenses(from, changed, page)),
      defects: await list((from, page) => listDefects(from, changed, page)),
      shares: await list((from, page) => listActiveShares(from, changed, instant(clock), page)),
      offDays: await list((from, page) => listOffDays(from, changed, page)),
      quotes: await list((from, page) => listItems(from, 'quote', changed, page)),
      payments: await list((from, page) => listItems(from, 'payment', changed, page)),
      ticks: await list((from, page) => listItems(from, 'tick', changed, page)),
      calls: await list((from, page) => listItems(from, 'call', changed, page)),
      missingPhotos: await listMissingPhotos(trx, userId),
      deleted: full
        ? []
        : await list((from, page) =>
            listDeletions(from, changed, { upTo: account.version, protocol }, page),
          ),
    };
  });
}
