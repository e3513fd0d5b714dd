import { resolve } from 'node:path';
import { z } from 'zod';
import { isLoopback } from './http/loopback';
import type { KakaoSettings } from './kakao/kakaoClient';
import { PlainError } from './PlainError';
import type { S3Settings } from './storage/s3Store';

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string;
  s3?: S3Settings;
}

export interface Settings extends StorageSettings {
  port: number;
  host: string;
  publicUrl?: string;
  webDir?: string;
  kakao?: KakaoSettings;
  logLevel?: string;
  rateLimitPerMinute: number;
  trustProxy: string;
}

function wholeNumber(max: number): z.ZodType<number, string> {
  const error = `must be a whole number from 0 to ${max}`;
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(z.number().max(max, error));
}

const webAddress = z.url({
  protocol: /^https?$/,
  abort: true,
  error: 'must be an address that starts with http:// or https://',
});
const baseAddress = webAddress.transform((url) => url.replace(/\/+$/, ''));
const origin = webAddress
  .transform((url) => new URL(url))
  .refine((url) => url.href === `${url.origin}/`, 'must have no path, like https://chagok.example')
  .transform((url) => url.origin);

const proxy = z.union([
  z.enum(['loopback', 'uniquelocal', 'linklocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environmentSchema = z.object({
  PORT: wholeNumber(65535).default(3000),
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an address or host name, without a port')
    .default('127.0.0.1'),
  PUBLIC_URL: origin.optional(),
  DATA_DIR: z.string().default('data'),
  WEB_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: baseAddress.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  KAKAO_CLIENT_ID: z.string().optional(),
  KAKAO_CLIENT_SECRET: z.string().optional(),
  KAKAO_ADMIN_KEY: z.string().optional(),
  KAKAO_APP_ID: z.string().regex(/^\d+$/, "must be the app's number").optional(),
  KAKAO_AUTH_URL: baseAddress.default('https://kauth.kakao.com'),
  KAKAO_API_URL: baseAddress.default('https://kapi.kakao.com'),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1e9).default(6000),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every((entry) => proxy.safeParse(entry.trim()).success),
      'must list addresses or ranges, like 127.0.0.1,10.0.0.0/8',
    )
    .default('loopback,uniquelocal'),
});

type Environment = z.infer<typeof environmentSchema>;

const KNOWN_NAMES: string[] = environmentSchema.keyof().options;

function needed(name: string, value: string | undefined, because: string): string {
  if (value === undefined) throw new PlainError(`${name} must be set, because ${because} is.`);
  return value;
}

function s3Of(env: Environment, given: string[]): S3Settings | undefined {
  // A misspelt name still counts, or photos would quietly go to a local folder.
  const because = given.find((name) => name.startsWith('S3_'));
  if (!because) return undefined;
  return {
    bucket: needed('S3_BUCKET', env.S3_BUCKET, because),
    accessKeyId: needed('S3_ACCESS_KEY_ID', env.S3_ACCESS_KEY_ID, because),
    secretAccessKey: needed('S3_SECRET_ACCESS_KEY', env.S3_SECRET_ACCESS_KEY, because),
    endpoint: env.S3_ENDPOINT,
    region: env.S3_REGION,
  };
}

function kakaoOf(env: Environment, given: string[]): KakaoSettings | undefined {
  const because = given.find((name) => name.startsWith('KAKAO_') && KNOWN_NAMES.includes(name));
  if (!because) return undefined;
  return {
    clientId: needed('KAKAO_CLIENT_ID', env.KAKAO_CLIENT_ID, because),
    clientSecret: env.KAKAO_CLIENT_SECRET,
    adminKey: env.KAKAO_ADMIN_KEY,
    appId: env.KAKAO_APP_ID,
    authUrl: env.KAKAO_AUTH_URL,
    apiUrl: env.KAKAO_API_URL,
  };
}

/** Reads the environment. A wrong setting is named, and its value never printed. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const entries = Object.entries(environment)
    .map(([name, value = '']) => [name, value.trim()] as const)
    .filter(([, value]) => value !== '');
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (!env) {
    throw new PlainError(
      error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'),
    );
  }
  const given = entries.map(([name]) => name);
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL,
    dataDir: resolve(env.DATA_DIR),
    webDir: env.WEB_DIR && resolve(env.WEB_DIR),
    databaseUrl: env.DATABASE_URL,
    s3: s3Of(env, given),
    kakao: kakaoOf(env, given),
    logLevel: env.LOG_LEVEL,
    rateLimitPerMinute: env.RATE_LIMIT_PER_MINUTE,
    trustProxy: env.TRUST_PROXY,
  };
}

/** The setting that lets other machines reach the backend, if any does. */
export function publicSetting({ host, publicUrl }: Settings): 'HOST' | 'PUBLIC_URL' | undefined {
  if (!isLoopback(host)) return 'HOST';
  return publicUrl && !isLoopback(new URL(publicUrl).hostname) ? 'PUBLIC_URL' : undefined;
}
