import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { createStandIn } from '../src';
import { answerOf, Client } from '../testing/client';
import { newProcesses, newSave } from '../testing/samples';
import { passLocalPage, send } from '../testing/signIn';
import { furnish, NOW } from '../testing/furnish';
import { furnishedBackend, refusal, signedIn, startBackend } from './support/backend';
import { START } from './support/fakeKakao';
import { tempFolder } from './support/storage';

const SCRIPT = '/_expo/static/entry-0123.js';

async function withWebApp() {
  const WEB_DIR = join(tempFolder(), 'web');
  mkdirSync(join(WEB_DIR, '_expo/static'), { recursive: true });
  writeFileSync(join(WEB_DIR, 'index.html'), 'the app');
  writeFileSync(join(WEB_DIR, SCRIPT), 'the script');
  writeFileSync(join(WEB_DIR, `${SCRIPT}.gz`), gzipSync('the script'));
  return startBackend({ env: { WEB_DIR } });
}

test('any screen’s address gives the app, never from a stale cache', async () => {
  const { api } = await withWebApp();

  for (const url of ['/', '/signed-in?code=a.b', '/plan/1/schedule']) {
    const { status, body, headers } = await answerOf(
      send(api, url, { headers: { accept: 'text/html' } }),
    );
    expect({ status, body, cache: headers.get('cache-control') }).toEqual({
      status: 200,
      body: 'the app',
      cache: 'no-cache',
    });
  }
});

test('hashed files are compressed and cached for good, and a missing one is not', async () => {
  const { api, visitor } = await withWebApp();

  const script = await send(api, SCRIPT, { headers: { 'accept-encoding': 'gzip' } });
  const missing = await visitor.call('GET', '/_expo/static/gone.js');

  expect(`${gunzipSync(await script.arrayBuffer())}`).toBe('the script');
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect(missing).toMatchObject(refusal(404, 'not_found'));
  expect(missing.headers.get('cache-control')).not.toContain('immutable');
  expect(await visitor.call('POST', '/nowhere', {})).toMatchObject(refusal(404, 'not_found'));
});

test('long answers of the API are compressed', async () => {
  const { api, owner } = await furnishedBackend();

  const answer = await send(api, '/changes', {
    headers: { authorization: `Bearer ${owner.token}`, 'accept-encoding': 'gzip' },
  });

  expect(JSON.parse(`${gunzipSync(await answer.arrayBuffer())}`)).toEqual(
    await owner.ok('GET', '/changes'),
  );
});

test('security headers leave the sign-in popup and the device database working', async () => {
  const { headers } = await (await withWebApp()).visitor.call('GET', '/');

  expect(headers.get('cross-origin-opener-policy')).toBeNull();
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('content-security-policy')).not.toMatch(/form-action|upgrade-insecure/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('health fails when the database does', async () => {
  const { visitor, db } = await startBackend();
  expect((await visitor.call('HEAD', '/health')).status).toBe(200);

  await db.destroy();

  expect(await visitor.call('GET', '/health')).toMatchObject(refusal(503, 'unavailable'));
});

test('logs are JSON, name each route, and hold no token or personal text, also on errors', async () => {
  const {
    db,
    owner,
    visitor,
    plan,
    share,
    defect,
    processes: [{ contactPhone, notes }],
    logs,
  } = await furnishedBackend();
  await visitor.call('GET', `/s/${share.token}`);
  await visitor.call('GET', `/s/${share.token}/mistyped`);
  await visitor.call('GET', `/s/${share.token}%zz`);
  await visitor.call('GET', `/s/${share.token}${defect.photoPaths[0]}`);
  await owner.call('DELETE', `/shares/${share.token}`);
  await db.schema
    .createIndex('breaks')
    .on('processes')
    .columns(['planId', 'rank'])
    .unique()
    .execute();
  const twins = [
    ...newProcesses(1, { notes, contactPhone }),
    ...newProcesses(1, { notes, contactPhone }),
  ];
  expect(
    (await owner.call('PUT', `/plans/${plan.id}/processes`, newSave(plan.revision, twins))).status,
  ).toBe(500);

  const lines = logs.map((line) => JSON.parse(line));

  expect(lines).toContainEqual(expect.objectContaining({ route: '/s/:token', status: 200 }));
  expect(lines).toContainEqual(expect.objectContaining({ msg: 'request failed' }));
  for (const secret of [
    owner.token,
    share.token,
    contactPhone,
    notes,
    plan.name,
    'Homeowner',
    'codeChallenge',
  ]) {
    expect(logs.join('')).not.toContain(secret);
  }
});

test('the stand-in has a clock that moves, and returns to Expo Go on a phone', async () => {
  const { api } = await createStandIn({ now: () => new Date(NOW) });
  onTestFinished(() => api.close());
  const { share } = await furnish(await signedIn(api));
  const visitor = new Client(api);
  const returnTo = 'exp://192.168.0.2:8081/--/signed-in';

  await visitor.ok('POST', '/stand-in/clock', { advanceMs: 8 * 86_400_000 });
  expect((await visitor.call('GET', `/s/${share.token}`)).status).toBe(410);
  expect(await visitor.ok('POST', '/stand-in/clock', { now: NOW })).toEqual({ now: NOW });
  expect(
    await passLocalPage(api, `http://192.168.0.2:3000${START}&returnTo=${returnTo}`, 'a'),
  ).toContain(`${returnTo}?code=`);
});

test('an ordinary backend has no clock route and no demo entrance', async () => {
  const { visitor } = await startBackend();

  expect((await visitor.call('POST', '/stand-in/clock', { advanceMs: 1 })).status).toBe(404);
  expect((await visitor.call('POST', '/auth/demo')).status).toBe(404);
});
