import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE } from '../src/clock';
import { emptyWriteAheadLog, inSnapshot, openSqlite } from '../src/database/openDatabase';
import { answerOf } from '../testing/client';
import { formPost, locationOf, send } from '../testing/signIn';
import { furnish } from '../testing/furnish';
import { furnishedBackend, startBackend } from './support/backend';
import { KAKAO_ID, signedInWithKakao, startKakao } from './support/fakeKakao';
import { tempFolder } from './support/storage';

async function kakaoAccount(options = {}) {
  const kakao = await startKakao();
  const backend = await startBackend({ env: kakao.env, ...options });
  const empty = {
    ...(await backend.rows()),
    deletedAccounts: [expect.stringMatching(/^{"idHash":"[\w-]+"}$/)],
  };
  const owner = await signedInWithKakao(backend.api);
  return { ...backend, kakao, empty, owner, ...(await furnish(owner)) };
}

test('deletion erases rows, files, links and sessions, and unlinks from Kakao', async () => {
  const { api, owner, visitor, kakao, share, rows, empty, photoFiles } = await kakaoAccount();
  const tablet = await signedInWithKakao(api);

  expect((await owner.call('DELETE', '/me')).status).toBe(204);

  await expect.poll(rows).toEqual(empty);
  expect(await photoFiles()).toEqual([]);
  expect(kakao.linked.size).toBe(0);
  expect((await tablet.call('GET', '/me')).status).toBe(401);
  expect((await visitor.call('GET', `/s/${share.token}`)).status).toBe(410);
});

test('another account is untouched', async () => {
  const { owner, user, defect } = await furnishedBackend();
  const before = await owner.ok('GET', '/changes');
  const neighbour = await user('Neighbour');
  await furnish(neighbour);

  await neighbour.ok('DELETE', '/me');

  expect(await owner.ok('GET', '/changes')).toEqual(before);
  expect((await owner.call('GET', defect.photoPaths[0])).status).toBe(200);
});

describe('in the SQLite files', () => {
  async function onDisk() {
    const DATA_DIR = tempFolder();
    const backend = await furnishedBackend({ storage: { DATA_DIR } });
    const isOnDisk = () =>
      readdirSync(DATA_DIR)
        .filter((name) => name.startsWith('chagok.db') && !name.endsWith('-shm'))
        .some((name) =>
          readFileSync(join(DATA_DIR, name)).includes(backend.processes[0].contactPhone),
        );
    expect(isOnDisk()).toBe(true);
    return { ...backend, isOnDisk, file: join(DATA_DIR, 'chagok.db') };
  }

  test('no text of the account stays readable', async () => {
    const { owner, isOnDisk } = await onDisk();

    await owner.ok('DELETE', '/me');

    expect(isOnDisk()).toBe(false);
  });

  test('a backup under way holds up nobody, and the text goes when it ends', async () => {
    const { owner, db, isOnDisk, file } = await onDisk();
    const backup = openSqlite(file);
    onTestFinished(() => backup.destroy());

    await inSnapshot(backup, async (snapshot) => {
      await snapshot.selectFrom('users').select('id').execute();
      await owner.ok('DELETE', '/me');
      // Waiting for the reader would take five seconds.
      const started = performance.now();
      expect(await emptyWriteAheadLog(db)).toBe(false);
      expect(performance.now() - started).toBeLessThan(4000);
    });

    await expect.poll(isOnDisk, { timeout: 20_000 }).toBe(false);
    expect((await sql`pragma busy_timeout`.execute(db)).rows).toEqual([{ timeout: 5000 }]);
  });
});

test('a deletion cut short by outages and a restart is finished afterwards', async () => {
  const failing = ({ files }) => ({
    files: { ...files, remove: () => Promise.reject(new Error('down')) },
  });
  const { api, owner, kakao, storage, empty, photoFiles } = await kakaoAccount({ wrap: failing });
  kakao.outage = [400, { code: -1, msg: 'internal error' }];

  expect((await owner.call('DELETE', '/me')).status).toBe(204);
  expect(await photoFiles()).toHaveLength(2);
  expect(kakao.linked.size).toBe(1);
  await api.close();

  kakao.outage = undefined;
  const restarted = await startBackend({ storage, env: kakao.env });
  restarted.clock.advance(10 * MINUTE);
  await restarted.api.housekeeping.round();

  expect(await restarted.rows()).toEqual(empty);
  expect(await photoFiles()).toEqual([]);
  expect(kakao.linked.size).toBe(0);
});

test('an account that Kakao had unlinked already counts as done', async () => {
  const { owner, kakao, rows, empty } = await kakaoAccount();
  kakao.linked.clear();

  await owner.ok('DELETE', '/me');

  await expect.poll(rows).toEqual(empty);
});

test('signing in again starts empty, and calls off an unlink that is still owed', async () => {
  const { api, owner, kakao, clock } = await kakaoAccount();
  kakao.outage = [503, 'down'];
  await owner.ok('DELETE', '/me');
  kakao.outage = undefined;

  const returned = await signedInWithKakao(api);
  clock.advance(10 * MINUTE);
  await api.housekeeping.round();

  expect(await returned.ok('GET', '/plans')).toEqual([]);
  expect(kakao.linked.size).toBe(1);
});

describe('Kakao’s unlink webhook', () => {
  const notice = { app_id: '1234', user_id: KAKAO_ID, referrer_type: 'UNLINK_FROM_APPS' };
  const key = { authorization: 'KakaoAK admin-key' };
  const post = async (api, fields, headers) =>
    (await send(api, '/auth/kakao/unlinked', formPost(fields, headers))).status;
  const get = async (api, fields, headers) =>
    (await send(api, `/auth/kakao/unlinked?${new URLSearchParams(fields)}`, { headers })).status;

  test.each([
    ['POST', post],
    ['GET', get],
  ])('by %s erases the account, and only with the right key and app', async (_, call) => {
    const { api, owner, rows, empty } = await kakaoAccount();

    expect(await call(api, notice, {})).toBe(401);
    expect(await call(api, notice, { authorization: 'KakaoAK wrong' })).toBe(401);
    expect(await call(api, { ...notice, app_id: '9' }, key)).toBe(401);
    expect(await call(api, { ...notice, user_id: '7' }, key)).toBe(200);
    expect(await owner.ok('GET', '/plans')).toHaveLength(1);

    expect(await call(api, notice, key)).toBe(200);
    await expect.poll(rows).toEqual(empty);
  });

  test('is closed while no admin key is set', async () => {
    const { api } = await startBackend({
      env: { ...(await startKakao()).env, KAKAO_ADMIN_KEY: '' },
    });

    expect(await post(api, notice, { authorization: 'KakaoAK undefined' })).toBe(401);
  });
});

describe('the web deletion page', () => {
  async function signInOnPage(api) {
    const start = await send(api, '/delete-account/start');
    const callback = await locationOf(fetch(start.headers.get('location'), { redirect: 'manual' }));
    const page = await (await send(api, await locationOf(send(api, callback)))).text();
    const [, code] = /name="code" value="(.+?)"/.exec(page);
    const [ownCookie] = start.headers.get('set-cookie').split(';');
    return (word, cookie = ownCookie) =>
      answerOf(send(api, '/delete-account/confirm', formPost({ code, word }, { cookie })));
  }

  test('deletes after a sign-in and the typed word', async () => {
    const { api, owner, kakao, rows, empty } = await kakaoAccount();
    const confirm = await signInOnPage(api);

    expect((await confirm('yes')).body).toContain('Nothing was deleted');
    expect(await owner.ok('GET', '/plans')).toHaveLength(1);

    expect((await confirm(' 삭제 ')).body).toContain('Your account is deleted');
    await expect.poll(rows).toEqual(empty);
    expect(kakao.linked.size).toBe(0);
  });

  test('deletes nothing from a browser that did not begin the sign-in', async () => {
    const { api, owner } = await kakaoAccount();
    const confirm = await signInOnPage(api);

    for (const cookie of ['', 'verifier=another'])
      expect((await confirm('DELETE', cookie)).body).toContain('Sign-in failed');
    expect(await owner.ok('GET', '/plans')).toHaveLength(1);
  });

  test('leaves no account or link for someone who had none', async () => {
    const kakao = await startKakao();
    const { api, rows } = await startBackend({ env: kakao.env });

    expect((await (await signInOnPage(api))('delete')).body).toContain('nothing to delete');
    expect((await rows()).users).toEqual([]);
    await expect.poll(() => kakao.linked.size).toBe(0);
  });
});
