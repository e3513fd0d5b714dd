import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY } from '../src/clock';
import { answerOf } from '../testing/client';
import { newDefect, plainJpeg } from '../testing/samples';
import { send } from '../testing/signIn';
import { addDefect, NOW } from '../testing/furnish';
import { furnishedBackend, refusal } from './support/backend';

const open = (api, token, headers = {}) => answerOf(send(api, `/s/${token}`, { headers }));
const asJson = { accept: 'application/json' };
const addressesIn = (html, attribute) =>
  [...html.matchAll(new RegExp(`${attribute}="(/s/[^"]+)"`, 'g'))].map((match) => match[1]);

test('a link shows the plan’s name and the chosen defects with their photos, and nothing else', async () => {
  const { api, owner, visitor, plan, defect: unshared } = await furnishedBackend();
  const defect = await addDefect(
    owner,
    plan.id,
    { type: 'leak', location: '다용도실', notes: '물이 새요' },
    3,
  );
  const share = await owner.ok('POST', '/shares', { defectIds: [defect.id] });

  const { body: html } = await open(api, share.token);
  const { body: json } = await open(api, share.token, asJson);

  expect(share).toMatchObject({
    token: expect.stringMatching(/^[\w-]{22}$/),
    createdAt: NOW,
    expiresAt: '2027-04-27T03:00:00.000Z',
  });
  for (const text of [plan.name, 'Leak · 다용도실', '물이 새요', '27 Apr, 12:00'])
    expect(html).toContain(text);
  expect(html).not.toContain(unshared.location);
  expect(json).toEqual({
    planName: plan.name,
    expiresAt: share.expiresAt,
    defects: [{ ...defect, planId: undefined, photoPaths: addressesIn(html, 'href') }],
  });
  const photos = [...addressesIn(html, 'src'), ...addressesIn(html, 'href')];
  expect(photos).toHaveLength(6);
  for (const url of photos)
    expect((await visitor.call('GET', url)).headers.get('content-type')).toBe('image/jpeg');
  expect((await visitor.call('GET', `/s/${share.token}${unshared.photoPaths[0]}`)).status).toBe(
    404,
  );
});

test.each([
  ['ko-KR,ko;q=0.9,en;q=0.8', 'ko', '균열'],
  ['en-US,en;q=0.9,ko;q=0.8', 'en', 'Crack'],
  ['vi-VN,vi;q=0.9,ko;q=0.8', 'ko', '균열'],
  ['vi', 'en', 'Crack'],
])('a reader of %s gets the page in %s', async (accepted, language, word) => {
  const { api, share } = await furnishedBackend();

  const { body } = await open(api, share.token, { 'accept-language': accepted });

  expect(body).toContain(`<html lang="${language}">`);
  expect(body).toContain(word);
});

test('markup in any field stays text', async () => {
  const { api, owner, plan, defect, share } = await furnishedBackend();
  const markup = `"'><script>a</script><%= 1+1 %>&lt;`;
  await owner.ok('PATCH', `/plans/${plan.id}`, { name: markup });
  await owner.ok('PATCH', `/plans/${plan.id}/defects/${defect.id}`, {
    location: markup,
    notes: markup,
  });

  const { body } = await open(api, share.token);

  expect(body).not.toContain('<script');
  expect(
    body.split('&quot;&#39;&gt;&lt;script&gt;a&lt;/script&gt;&lt;%= 1+1 %&gt;&amp;lt;'),
  ).toHaveLength(4);
});

test('the page and its photos forbid indexing, caching, referrers and scripts, and change nothing', async () => {
  const { visitor, share, defect, plan, rows } = await furnishedBackend();
  const before = await rows();

  const page = await visitor.call('GET', `/s/${share.token}`);
  const photo = await visitor.call('GET', `/s/${share.token}${defect.photoPaths[0]}`);

  for (const { headers } of [page, photo]) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  }
  expect(page.headers.get('content-security-policy')).toContain("default-src 'none'");
  // Chat apps keep the head as a preview, past the link's expiry.
  expect(page.body.split('<body>')[0]).not.toContain(plan.name);
  expect(await rows()).toEqual(before);
});

test('ten defects with three photos each take under 20 KB', async () => {
  const { api, owner, plan } = await furnishedBackend();
  const defects = await Promise.all(
    Array.from({ length: 10 }, () => addDefect(owner, plan.id, {}, 3)),
  );
  const { token } = await owner.ok('POST', '/shares', { defectIds: defects.map(({ id }) => id) });

  expect(
    Buffer.byteLength((await open(api, token, { 'accept-language': 'ko' })).body),
  ).toBeLessThan(20_000);
});

test('a deleted defect vanishes from the page, with its photos', async () => {
  const { api, owner, visitor, plan, defect, share } = await furnishedBackend();

  await owner.ok('DELETE', `/plans/${plan.id}/defects/${defect.id}`);

  expect((await open(api, share.token, asJson)).body.defects).toEqual([]);
  expect((await open(api, share.token)).body).toContain('were deleted');
  expect((await visitor.call('GET', `/s/${share.token}${defect.photoPaths[0]}`)).status).toBe(404);
});

test('a link works for exactly seven days, and expired, revoked and unknown links look alike', async () => {
  const { api, owner, visitor, clock, defect, share } = await furnishedBackend();
  clock.advance(7 * DAY - 1);
  expect((await open(api, share.token)).status).toBe(200);
  const revoked = await owner.ok('POST', '/shares', { defectIds: [defect.id] });
  await owner.ok('DELETE', `/shares/${revoked.token}`);
  clock.advance(1);

  const { body: expired } = await open(api, share.token);

  expect(expired).toContain('This link has expired');
  for (const token of [
    share.token,
    revoked.token,
    'A'.repeat(22),
    'cut-short',
    '%00',
    'A'.repeat(300),
  ]) {
    expect(await open(api, token)).toMatchObject({ status: 410, body: expired });
    expect(await open(api, token, asJson)).toMatchObject(refusal(410, 'link_expired'));
    expect((await visitor.call('GET', `/s/${token}${defect.photoPaths[0]}`)).status).toBe(410);
  }
  expect(await owner.ok('GET', '/shares')).toEqual([]);
});

test('a link is not made until its photos are up', async () => {
  const { owner, plan } = await furnishedBackend();
  const photoId = randomUUID();
  const { id } = await owner.ok(
    'POST',
    `/plans/${plan.id}/defects`,
    newDefect([`/photos/${photoId}`]),
  );

  expect(await owner.call('POST', '/shares', { defectIds: [id] })).toMatchObject(
    refusal(409, 'photo_missing'),
  );

  await owner.upload(await plainJpeg(), photoId);
  expect((await owner.call('POST', '/shares', { defectIds: [id] })).status).toBe(201);
});
