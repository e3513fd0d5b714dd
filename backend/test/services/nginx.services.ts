import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { onFreePorts } from '../../testing/ports';
import { Program } from '../../testing/Program';
import { locationOf, send } from '../../testing/signIn';
import { refusal, signedIn, startCommand } from '../support/backend';
import { START } from '../support/fakeKakao';
import { answerOf } from '../../testing/client';
import { furnish } from '../../testing/furnish';
import { newStorage, tempFolder } from '../support/storage';

async function nginxOn(port, location) {
  const folder = tempFolder();
  const paths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (use) => `${use}_temp_path ${use};`,
  );
  writeFileSync(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; error_log error.log; events {}
    http { access_log access.log; ${paths.join(' ')} server { listen 127.0.0.1:${port}; ${location} } }`,
  );
  const env = { PATH: `${process.env.PATH}:/usr/sbin` };
  const nginx = new Program('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'], {
    env,
  });
  onTestFinished(() => nginx.stop());
  const url = `http://127.0.0.1:${port}`;
  // It writes this file once it listens.
  await nginx.waitFor(() => existsSync(join(folder, 'nginx.pid')));
  const logs = () =>
    readdirSync(folder)
      .filter((name) => name.endsWith('.log'))
      .map((name) => readFileSync(join(folder, name), 'utf8'))
      .join('');
  return { url, logs };
}

const startNginx = (location) => onFreePorts(1, ([port]) => nginxOn(port, location));

test.each([
  ['over HTTP/1.0', ''],
  [
    'over HTTP/1.1, as newer releases make it',
    'proxy_http_version 1.1; proxy_set_header Connection "";',
  ],
])('the local sign-in is refused through a bare proxy_pass %s', async (_, settings) => {
  const backend = await startCommand(await newStorage());
  const { url } = await startNginx(`location / { proxy_pass ${backend.url}; ${settings} }`);
  const page = new URL(await locationOf(send(url, START)));
  const callback = `/auth/kakao/callback?code=YQ&state=${page.searchParams.get('state')}`;

  for (const path of [page.pathname + page.search, callback]) {
    expect(await answerOf(send(url, path))).toMatchObject(refusal(400, 'invalid', 'connection'));
  }
});

test('the documented block serves a link, and logs no token while the backend is down', async () => {
  const backend = await startCommand(await newStorage());
  const manual = readFileSync(new URL('../../../docs/running.md', import.meta.url), 'utf8');
  const [, block] = /```nginx\n([^`]+)```/.exec(manual);
  const { url, logs } = await startNginx(block.replace('http://127.0.0.1:3000', backend.url));
  const { token } = (await furnish(await signedIn(backend.url))).share;
  expect((await send(url, `/s/${token}`)).status).toBe(200);

  await backend.program.stop();

  expect((await send(url, `/s/${token}`)).status).toBe(502);
  expect(logs()).not.toContain(token);
});
