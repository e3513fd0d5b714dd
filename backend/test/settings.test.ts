import { expect, test } from 'vitest';
import { publicSetting, readSettings } from '../src/settings';

test('by default it listens on loopback, with SQLite and local sign-in', () => {
  const settings = readSettings({ PORT: '', DATABASE_URL: ' ' });

  expect(settings).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
    s3: undefined,
    kakao: undefined,
  });
});

test('values are read as people paste them', () => {
  const env = {
    PORT: ' 8080\r',
    PUBLIC_URL: 'https://Chagok.example:443/',
    KAKAO_CLIENT_ID: 'key\n',
    KAKAO_API_URL: 'http://127.0.0.1:9/',
  };

  expect(readSettings(env)).toMatchObject({
    port: 8080,
    publicUrl: 'https://chagok.example',
    kakao: { clientId: 'key', apiUrl: 'http://127.0.0.1:9', authUrl: 'https://kauth.kakao.com' },
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ PORT: '70000' }, 'PORT'],
  [{ HOST: 'localhost:3000' }, 'HOST'],
  [{ PUBLIC_URL: 'chagok.example' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://chagok.example/app' }, 'PUBLIC_URL'],
  [{ DATABASE_URL: 'mysql://user:hunter2@db/chagok' }, 'DATABASE_URL'],
  [{ S3_BUCKET: 'photos' }, 'S3_ACCESS_KEY_ID'],
  [{ S3_BUKET: 'photos' }, 'S3_BUCKET'],
  [{ KAKAO_CLIENT_SECRET: 'hunter2' }, 'KAKAO_CLIENT_ID'],
  [{ KAKAO_CLIENT_ID: 'key', KAKAO_AUTH_URL: 'kauth' }, 'KAKAO_AUTH_URL'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ RATE_LIMIT_PER_MINUTE: '-1' }, 'RATE_LIMIT_PER_MINUTE'],
])('%j is refused, naming %s and no secret', (env, name) => {
  expect(() => readSettings(env)).toThrow(new RegExp(`^${name} must (?!.*hunter2)`));
});

test.each([
  [{ HOST: '0.0.0.0' }, 'HOST'],
  [{ HOST: '::' }, 'HOST'],
  [{ HOST: '127.0.0.1.example' }, 'HOST'],
  [{ PUBLIC_URL: 'https://chagok.example' }, 'PUBLIC_URL'],
  [{ HOST: '::1', PUBLIC_URL: 'http://[::1]:3000' }, undefined],
  [{ HOST: 'localhost' }, undefined],
])('%j is public by %s', (env, expected) => {
  expect(publicSetting(readSettings(env))).toBe(expected);
});
