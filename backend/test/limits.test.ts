import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { LIMITS } from '@chagok/contract';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../src/clock';
import {
  newDefect,
  newExpense,
  newPlan,
  newProcesses,
  newSave,
  plainImage,
  plainJpeg,
} from '../testing/samples';
import { send } from '../testing/signIn';
import { addPlan } from '../testing/furnish';
import { furnishedBackend, refusal, signedIn, startBackend, startCommand } from './support/backend';
import { START } from './support/fakeKakao';
import { fill } from './support/fill';
import { newStorage } from './support/storage';

test.each([
  ['expenses', LIMITS.expensesPerPlan, 'expense_limit', () => newExpense()],
  ['defects', LIMITS.defectsPerPlan, 'defect_limit', () => newDefect([`/photos/${randomUUID()}`])],
  [
    'offDays',
    LIMITS.offDaysPerUser,
    'off_day_limit',
    () => ({ id: randomUUID(), date: '2027-05-04' }),
  ],
])(
  '%s stop at exactly %i, also in a race, and a replay still succeeds',
  async (table, limit, code, build) => {
    const { db, owner, plan } = await furnishedBackend();
    const url = table === 'offDays' ? '/me/off-days' : `/plans/${plan.id}/${table}`;
    await fill(db, table, limit - 1);

    const answers = await Promise.all(
      Array.from({ length: 6 }, () => owner.call('POST', url, build())),
    );

    const [last, ...refused] = answers.sort((first, second) => first.status - second.status);
    expect(refused).toMatchObject(Array(5).fill(refusal(409, code)));
    expect(refused[0].body.message).toContain(`${limit}`);
    expect((await owner.call('POST', url, last.body)).status).toBe(201);
  },
);

test('links stop at their limit, and a revoked or expired one makes room', async () => {
  const { owner, defect, share, clock } = await furnishedBackend();
  const link = () => owner.call('POST', '/shares', { defectIds: [defect.id] });

  const answers = await Promise.all(Array.from({ length: LIMITS.linksPerUser + 1 }, link));

  expect(answers.filter(({ status }) => status !== 201)).toMatchObject(
    Array(2).fill(refusal(409, 'link_limit')),
  );
  await owner.ok('DELETE', `/shares/${share.token}`);
  expect([(await link()).status, (await link()).status]).toEqual([201, 409]);
  clock.advance(LIMITS.shareDays * DAY);
  expect((await link()).status).toBe(201);
});

test('past the limit of sessions, the one used longest ago ends', async () => {
  const { user, clock } = await startBackend();
  const [neighbour, inUse, idle] = [await user('Neighbour'), await user(), await user()];
  clock.advance(2 * HOUR);
  await inUse.ok('GET', '/me');
  const others = [];
  while (others.length < LIMITS.sessionsPerUser - 1) others.push(await user());

  expect(await idle.call('GET', '/me')).toMatchObject(refusal(401, 'unauthorized'));
  for (const device of [neighbour, inUse, ...others]) await device.ok('GET', '/me');
});

test('oversized input is refused over the wire by a server with a 128 MB heap, which serves on', async () => {
  const { url } = await startCommand({
    ...(await newStorage()),
    NODE_OPTIONS: '--max-old-space-size=128',
  });
  const user = await signedIn(url);
  const { id } = await addPlan(user);
  const padded = async (size) => Buffer.concat([await plainJpeg()], size);
  // A small file whose header claims 65,000 pixels each way.
  const vast = await plainJpeg();
  vast.fill(
    0xfd,
    vast.indexOf(Buffer.from([0xff, 0xc0])) + 5,
    vast.indexOf(Buffer.from([0xff, 0xc0])) + 9,
  );

  const tooMany = await user.upload(vast);
  expect(tooMany).toMatchObject(refusal(413, 'photo_too_large', 'photo'));
  expect(tooMany.body.message).toContain('60 megapixels');
  const strip = await plainImage(LIMITS.photoSidePixels + 1, 1)
    .png()
    .toBuffer();
  expect(await user.upload(strip)).toMatchObject(refusal(413, 'photo_too_large', 'photo'));
  for (const size of [LIMITS.photoBytes + 1, 3 * LIMITS.photoBytes]) {
    const tooHeavy = await user.upload(await padded(size));
    expect(tooHeavy).toMatchObject(refusal(413, 'photo_too_large', 'photo'));
    expect(tooHeavy.body.message).toContain('20 MB');
  }
  expect(
    await user.call('POST', '/plans', newPlan({ name: 'a'.repeat(LIMITS.jsonBytes) })),
  ).toMatchObject(refusal(413, 'body_too_large'));
  // Each empty object would raise eight issues.
  const hollow = newSave(id, Array(300_000).fill({}));
  expect(await user.call('PUT', `/plans/${id}/processes`, hollow)).toMatchObject(
    refusal(400, 'invalid', 'processes'),
  );
  expect(await user.call('POST', '/shares', { defectIds: Array(500_000).fill(0) })).toMatchObject(
    refusal(400, 'invalid', 'defectIds'),
  );

  expect((await user.upload(await padded(LIMITS.photoBytes))).status).toBe(201);
  expect((await user.upload(await plainImage(10_000, 6000).jpeg().toBuffer())).status).toBe(201);
  const largest = newSave(
    id,
    newProcesses(LIMITS.processesPerPlan, { notes: '가'.repeat(LIMITS.notesLength) }),
  );
  expect(await user.ok('PUT', `/plans/${id}/processes`, largest)).toHaveLength(
    LIMITS.processesPerPlan,
  );
});

test('a client that reads nothing until it has sent an oversized photo gets its refusal', async () => {
  const { api, user } = await startBackend();
  const { token } = await user();
  const { port } = new URL(await api.listen({ host: '127.0.0.1', port: 0 }));
  const part = '--B\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n';
  const body = Buffer.concat([Buffer.from(part)], 3 * LIMITS.photoBytes);
  const socket = connect(Number(port), '127.0.0.1');
  socket.write(
    `POST /photos HTTP/1.1\r\nhost: localhost\r\nauthorization: Bearer ${token}\r\n` +
      `content-type: multipart/form-data; boundary=B\r\ncontent-length: ${body.length}\r\n\r\n`,
  );

  await new Promise((resolve) => socket.write(body, resolve));
  const [answer] = await once(socket, 'data');
  socket.destroy();

  expect(`${answer}`).toMatch(/^HTTP\/1.1 413/);
});

describe('rate limits', () => {
  test('by default, a queue of 1,000 edits goes through', async () => {
    const user = await (await startBackend({ env: { RATE_LIMIT_PER_MINUTE: '' } })).user();
    const url = `/plans/${(await addPlan(user)).id}/expenses`;

    for (let edit = 0; edit < 1000; edit++)
      await user.call('POST', url, newExpense(), randomUUID());

    const { body, headers } = await user.call('GET', url);
    expect(body).toHaveLength(1000);
    expect(headers.get('x-ratelimit-limit')).toBe('6000');
  }, 180_000);

  test('one user’s limit spans their devices and spares others at the same address', async () => {
    const { user, visitor } = await startBackend({ env: { RATE_LIMIT_PER_MINUTE: '100' } });
    const [phone, tablet, neighbour] = [await user(), await user(), await user('Neighbour')];
    for (let call = 0; call < 100; call++) await phone.ok('GET', '/plans');

    const answer = await tablet.call('GET', '/me');

    expect(answer).toMatchObject(refusal(429, 'rate_limited'));
    expect(Number(answer.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await neighbour.call('GET', '/me')).status).toBe(200);
    expect((await visitor.call('GET', '/health')).status).toBe(200);
  });

  test.each([START, '/me', '/s/unknown'])(
    'visitors to %s are counted by their address behind a proxy',
    async (url) => {
      const { api } = await startBackend({ env: { RATE_LIMIT_PER_MINUTE: '20' } });
      const from = async (addresses) =>
        (await send(api, url, { headers: { 'x-forwarded-for': addresses } })).status;
      await from('203.0.113.1');
      await from('203.0.113.1');

      // The proxy appends the true address to whatever the visitor claims.
      expect(await from('198.51.100.9, 203.0.113.1')).toBe(429);
      expect(await from('203.0.113.2')).not.toBe(429);
    },
  );
});
