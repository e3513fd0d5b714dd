import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { changesSchema, ITEM_KINDS, LIMITS } from '@chagok/contract';
import { expect, test } from 'vitest';
import { PAGE_ROWS } from '../src/database/pages';
import { readChanges } from '../src/services/changes';
import { readSharedDefects } from '../src/services/sharedDefects';
import { Client } from '../testing/client';
import { furnish } from '../testing/furnish';
import { send } from '../testing/signIn';
import { furnishedBackend, signedIn, startCommand } from './support/backend';
import { addCopies, fill } from './support/fill';

const NOTES = '가'.repeat(LIMITS.notesLength);
const NEVER = '2099-01-01T00:00:00.000Z';

/** Begins a request, and leaves its answer unread. */
async function stall(url, { token }) {
  const [response] = await once(
    get(url, { headers: { authorization: `Bearer ${token}` } }),
    'response',
  );
  return response;
}

async function addDefects(db, row, count) {
  const ids = await addCopies(db, 'defects', row, count);
  const photos = ids.map((id) => ({ defectId: id, position: 0, photoId: id, userId: row.userId }));
  await db.insertInto('defectPhotos').values(photos).execute();
  return ids;
}

/** Copies each of a furnished plan's records up to its limit, with the longest text. */
async function fillPlan(db, planId) {
  const rowsOf = (table) => db.selectFrom(table).selectAll().where('planId', '=', planId).execute();
  const [[expense], [defect], [link], items] = await Promise.all(
    ['expenses', 'defects', 'shares', 'planItems'].map(rowsOf),
  );
  await addCopies(db, 'expenses', { ...expense, memo: NOTES }, LIMITS.expensesPerPlan - 1);
  const long = { ...defect, notes: NOTES };
  const defectIds = await addDefects(db, long, LIMITS.defectsPerPlan - 1);
  const wide = { ...link, defectIds: JSON.stringify(defectIds) };
  await addCopies(db, 'shares', wide, LIMITS.linksPerUser / LIMITS.plans - 1, (id) => ({
    id: id.slice(-22),
  }));
  for (const item of items) {
    await addCopies(db, 'planItems', item, LIMITS.itemsPerPlan - 1, (id) => ({
      json: JSON.stringify({ ...JSON.parse(item.json), id }),
    }));
  }
}

test('a server with a 128 MB heap gives a full account whole, while stalled readers hold up nobody', async () => {
  const { db, owner, plan, storage } = await furnishedBackend();
  const second = await furnish(owner, LIMITS.processesPerPlan);
  for (const { id } of [plan, second.plan]) await fillPlan(db, id);
  await db.updateTable('shares').set({ expiresAt: NEVER }).execute();
  await db.updateTable('sessions').set({ usedAt: NEVER }).execute();
  const { url } = await startCommand({ ...storage, NODE_OPTIONS: '--max-old-space-size=128' });

  const expenses = `/plans/${plan.id}/expenses`;
  const wide = (await owner.ok('GET', '/shares')).find(({ defectIds }) => defectIds.length > 1);
  const pages = Array(16).fill(`/s/${wide.token}`);
  const paths = [expenses, expenses, ...Array(4).fill('/changes'), ...pages];
  const stalled = await Promise.all(paths.map((path) => stall(url + path, owner)));
  await furnish(await signedIn(url, 'Neighbour'));
  const changes = changesSchema.parse(await new Client(url, owner.token).ok('GET', '/changes'));

  const distinct = (records) => new Set(records.map(({ id, token }) => id ?? token)).size;
  expect(changes.expenses).toHaveLength(2 * LIMITS.expensesPerPlan);
  expect(distinct(changes.expenses)).toBe(2 * LIMITS.expensesPerPlan);
  expect(distinct(changes.defects)).toBe(2 * LIMITS.defectsPerPlan);
  expect(distinct(changes.shares)).toBe(LIMITS.linksPerUser);
  for (const kind of ITEM_KINDS)
    expect(distinct(changes[`${kind}s`])).toBe(2 * LIMITS.itemsPerPlan);
  expect(await json(stalled[0])).toHaveLength(LIMITS.expensesPerPlan);
  for (const response of stalled) response.destroy();
}, 180_000);

test.each([PAGE_ROWS - 1, PAGE_ROWS, 2 * PAGE_ROWS + 1])(
  '%i expenses are listed once each, in order, and so are their deletions',
  async (count) => {
    const { db, owner, plan } = await furnishedBackend();
    const ids = await fill(db, 'expenses', count);
    const { cursor, expenses, user } = await owner.ok('GET', '/changes');
    const version = Number(cursor.split('.').at(-1)) + 1;
    await addCopies(db, 'tombstones', { userId: user.id, kind: 'expense', version }, count);
    await owner.ok('PATCH', '/me', { notificationsOn: true });

    expect(expenses.map(({ id }) => id)).toEqual(ids.sort());
    expect(await owner.ok('GET', `/plans/${plan.id}/expenses`)).toEqual(expenses);
    expect((await owner.ok('GET', `/changes?cursor=${cursor}`)).deleted).toHaveLength(count);
  },
);

async function halfRead() {
  const backend = await furnishedBackend();
  const ids = (await fill(backend.db, 'expenses', 2 * PAGE_ROWS)).sort();
  const { id: userId } = await backend.owner.ok('GET', '/me');
  const { cursor, expenses } = await readChanges(backend.api.context, { userId }, undefined);
  async function rest() {
    const all = [];
    for await (const page of expenses) all.push(...page);
    return all;
  }
  return { ...backend, ids, cursor, rest };
}

test('what is written while a long answer is read drops nothing from it, and comes next time', async () => {
  const { owner, plan, ids, cursor, rest } = await halfRead();
  await owner.ok('DELETE', `/plans/${plan.id}/expenses/${ids[0]}`);
  await owner.ok('PATCH', `/plans/${plan.id}/expenses/${ids.at(-1)}`, { amountKrw: 1 });

  expect((await rest()).map(({ id }) => id)).toEqual(ids);
  expect(await owner.ok('GET', `/changes?cursor=${cursor}`)).toMatchObject({
    expenses: [{ id: ids.at(-1), amountKrw: 1 }],
    deleted: [{ id: ids[0] }],
  });
});

test('a long answer breaks off if its account is erased meanwhile', async () => {
  const { owner, rest } = await halfRead();
  await owner.ok('DELETE', '/me');

  await expect(rest()).rejects.toThrow('no longer exists');
});

test('a plan’s long list breaks off if the plan is deleted meanwhile', async () => {
  const { api, db, plan, owner } = await furnishedBackend();
  // 30 MB, which no socket's buffers hold, so the server has to wait for its reader.
  await db.updateTable('expenses').set({ memo: NOTES }).execute();
  await fill(db, 'expenses', LIMITS.expensesPerPlan);
  const url = await api.listen({ host: '127.0.0.1', port: 0 });
  const response = await stall(`${url}/plans/${plan.id}/expenses`, owner);

  await owner.ok('DELETE', `/plans/${plan.id}`);

  await expect(json(response)).rejects.toThrow('aborted');
});

/** A link to three pages of defects, of which the second was deleted. */
async function longLink() {
  const backend = await furnishedBackend();
  const { db } = backend;
  const row = await db.selectFrom('defects').selectAll().executeTakeFirst();
  const ids = await addDefects(db, row, 2 * PAGE_ROWS + 1);
  await db
    .updateTable('shares')
    .set({ defectIds: JSON.stringify(ids) })
    .execute();
  await db.deleteFrom('defects').where('id', 'in', ids.splice(PAGE_ROWS, PAGE_ROWS)).execute();
  return { ...backend, ids };
}

test('a long link shows each defect that is left once, in the chosen order', async () => {
  const { api, visitor, share, ids } = await longLink();
  const path = `/s/${share.token}`;

  const html = await visitor.ok('GET', path);
  const asJson = await send(api, path, { headers: { accept: 'application/json' } });

  expect(html).toContain(`${ids.length} defects`);
  expect(html.match(/(?<=href="\S+\/photos\/)[\w-]+/g)).toEqual(ids);
  expect(html).toMatch(/<\/html>$/);
  expect((await asJson.json()).defects.map(({ id }) => id)).toEqual(ids);
});

test('a long link that is revoked while it is read shows no more', async () => {
  const { api, owner, share } = await longLink();
  const { defects } = await readSharedDefects(api.context, share.token);
  expect((await defects.next()).value).toHaveLength(PAGE_ROWS);

  await owner.ok('DELETE', `/shares/${share.token}`);

  await expect(defects.next()).rejects.toThrow('This link has expired');
});
