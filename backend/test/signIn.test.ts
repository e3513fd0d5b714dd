import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../src/clock';
import { answerOf, Client } from '../testing/client';
import { formPost, locationOf, send, signIn } from '../testing/signIn';
import { refusal, startBackend } from './support/backend';
import { codeFromKakao, KAKAO_ID, passKakao, redeem, START, startKakao } from './support/fakeKakao';

const PUBLIC_URL = 'https://chagok.example';

async function withKakao(env = {}) {
  const kakao = await startKakao();
  return { kakao, ...(await startBackend({ env: { ...kakao.env, PUBLIC_URL, ...env } })) };
}

describe('with Kakao', () => {
  test('the same Kakao user is the same account, with all 64 bits of the id', async () => {
    const { api, kakao } = await withKakao();
    const enter = async () => (await redeem(api, await codeFromKakao(api))).body.user;

    const first = await enter();
    expect(first).toMatchObject({ kakaoId: KAKAO_ID, nickname: '집주인', notificationsOn: false });
    expect((await enter()).id).toBe(first.id);

    kakao.user = { id: '1376016924429759244' };
    const second = await enter();
    expect(second).toMatchObject({ kakaoId: '1376016924429759244', nickname: '' });
    expect(second.id).not.toBe(first.id);
  });

  test('a nickname cannot pass for an id or break the database', async () => {
    const { api, kakao } = await withKakao();
    kakao.user = { id: '42', account: { profile: { nickname: '\\","id":7\0' } } };

    expect((await redeem(api, await codeFromKakao(api))).body.user).toMatchObject({
      kakaoId: '42',
      nickname: '\\","id":7',
    });
  });

  test('neither our tokens nor Kakao’s are stored or logged', async () => {
    const { api, rows, logs } = await withKakao();
    const code = await codeFromKakao(api);
    const stored = JSON.stringify(await rows());
    const { token } = (await redeem(api, code)).body;

    const kept = stored + JSON.stringify(await rows()) + logs.join('');
    for (const secret of [token, code, 'kakao-access', 'kakao-refresh', 'client-secret'])
      expect(kept).not.toContain(secret);
  });

  test.each([
    ['', `${PUBLIC_URL}/signed-in`],
    ['&returnTo=chagok://signed-in', 'chagok://signed-in'],
  ])('it returns to the app with a code and the app’s state %s', async (query, returnTo) => {
    const { api } = await withKakao();

    const [address, answer] = (
      await locationOf(send(api, await passKakao(api, START + query)))
    ).split('?');

    expect(address).toBe(returnTo);
    expect(answer).toMatch(/^code=[\w-]{43}&state=app-state$/);
  });

  test.each([
    'https://elsewhere.example/signed-in',
    `${PUBLIC_URL}.elsewhere.example/signed-in`,
    'chagok://other',
    'exp://192.168.0.2:8081/--/signed-in',
  ])('it never returns to %s', async (returnTo) => {
    const { visitor } = await withKakao();

    expect(await visitor.call('GET', `${START}&returnTo=${returnTo}`)).toMatchObject(
      refusal(400, 'invalid', 'returnTo'),
    );
  });

  test('a cancel goes back quietly, also when Kakao drops the state', async () => {
    const { api } = await withKakao();
    const callback = (await passKakao(api)).replace(/code=[^&]+/, 'error=access_denied');

    expect(await locationOf(send(api, callback))).toBe(
      `${PUBLIC_URL}/signed-in?error=access_denied&state=app-state`,
    );
    expect(await locationOf(send(api, '/auth/kakao/callback?error=access_denied'))).toBe(
      `${PUBLIC_URL}/signed-in?error=access_denied`,
    );
  });

  test('a callback works once, and not late', async () => {
    const { api, clock } = await withKakao();
    const [used, late] = [await passKakao(api), await passKakao(api)];
    await send(api, used);

    expect(await locationOf(send(api, used))).toContain('error=failed');
    clock.advance(31 * MINUTE);
    expect(await locationOf(send(api, late))).toContain('error=failed');
  });

  test('a code works once, for ten minutes, and only with its verifier', async () => {
    const { api, clock, kakao } = await withKakao();
    const [raced, stolen, late] = [
      await codeFromKakao(api),
      await codeFromKakao(api),
      await codeFromKakao(api),
    ];

    const answers = await Promise.all([redeem(api, raced), redeem(api, raced)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect(await redeem(api, stolen, 'another')).toMatchObject(
      refusal(400, 'sign_in_failed', 'codeVerifier'),
    );
    clock.advance(10 * MINUTE);
    expect(await redeem(api, late)).toMatchObject(refusal(400, 'sign_in_failed', 'code'));
    expect(kakao.exchanges).toBe(1);
  });

  test('a wrong client secret fails the sign-in and is logged by Kakao’s code', async () => {
    const { api, logs } = await withKakao({ KAKAO_CLIENT_SECRET: 'wrong' });

    expect(await redeem(api, await codeFromKakao(api))).toMatchObject(
      refusal(400, 'sign_in_failed'),
    );
    expect(logs.join('')).toContain('KOE010');
  });

  test.each([
    [[429, { error: 'invalid_request', error_code: 'KOE237' }], refusal(400, 'sign_in_failed')],
    [[502, '<html>Bad gateway</html>'], refusal(503, 'unavailable')],
    [[200, {}], refusal(503, 'unavailable')],
  ])('a failed exchange %j is not retried and makes no account', async (outage, expected) => {
    const { api, kakao, rows } = await withKakao();
    kakao.outage = outage;

    expect(await redeem(api, await codeFromKakao(api))).toMatchObject(expected);
    expect(kakao.exchanges).toBe(1);
    expect((await rows()).users).toEqual([]);
  });

  test('the local sign-in page is gone', async () => {
    const { visitor } = await withKakao();

    expect(
      (await visitor.call('GET', '/local-kakao/oauth/authorize?redirect_uri=a&state=b')).status,
    ).toBe(404);
  });
});

describe('without Kakao keys', () => {
  test('the same name is the same account, however it is typed', async () => {
    const { api } = await startBackend();
    const idOf = async (name) => (await signIn(api, name)).user.id;

    expect(await idOf(` ${'집주인 a'.normalize('NFD')} `)).toBe(await idOf('집주인 A'));
    expect(await idOf('이웃')).not.toBe(await idOf('집주인 A'));
  });

  test('the page says that it is local, and asks again for an empty name', async () => {
    const { api } = await startBackend();
    const page = await locationOf(send(api, START));

    expect(await (await send(api, page)).text()).toContain('This is not Kakao');
    expect(await answerOf(send(api, page, formPost({ name: ' ' })))).toMatchObject({
      status: 400,
      body: expect.stringContaining('Enter a name'),
    });
  });

  test('the page redirects to the backend’s own callback only', async () => {
    const { api } = await startBackend();
    const page = '/local-kakao/oauth/authorize?state=a&redirect_uri=https://elsewhere.example';

    expect(await answerOf(send(api, page, formPost({ name: 'a' })))).toMatchObject(
      refusal(400, 'invalid', 'redirect_uri'),
    );
  });

  test('it is served to loopback names only, and not through a proxy', async () => {
    const { api } = await startBackend();
    const statusWith = async (url, headers) => (await send(api, url, { headers })).status;

    for (const host of ['localhost:3000', '127.0.0.1', '[::1]:3000'])
      expect(await statusWith(START, { host })).toBe(302);
    for (const host of [
      'elsewhere.example',
      'localhost.example',
      '127.0.0.1.example',
      '192.168.0.2:3000',
    ]) {
      expect(await statusWith(START, { host })).toBe(400);
    }
    const page = await locationOf(send(api, START));
    const callback = `/auth/kakao/callback?code=YQ&state=${new URL(page).searchParams.get('state')}`;
    for (const url of [page, callback]) {
      expect(await statusWith(url, { 'x-forwarded-for': '203.0.113.1' })).toBe(400);
      expect(await statusWith(url, { connection: 'close' })).toBe(400);
    }
    expect(await statusWith(callback, {})).toBe(302);
  });
});

describe('sessions', () => {
  test('signing out ends this device’s session only', async () => {
    const { user } = await startBackend();
    const [phone, tablet] = [await user(), await user()];

    await phone.ok('DELETE', '/auth/session');

    expect((await phone.call('GET', '/me')).status).toBe(401);
    expect((await tablet.call('GET', '/me')).status).toBe(200);
  });

  test('a session lasts while it is used, and ends after 180 idle days', async () => {
    const { api, clock } = await startBackend();
    const user = new Client(api, (await signIn(api, 'a')).token);

    for (const [days, status] of [
      [179, 200],
      [179, 200],
      [181, 401],
    ]) {
      clock.advance(days * DAY);
      expect((await user.call('GET', '/me')).status).toBe(status);
    }
  });
});
