import { hash } from 'node:crypto';
import { LIMITS, textSchema } from '@chagok/contract';
import formbody from '@fastify/formbody';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { bearerToken } from '../http/authentication';
import { localSignInPage } from '../pages/localSignInPage';
import type { Language } from '../pages/messages';
import { languageOf, sendPage } from '../pages/sendPage';
import { Refusal } from '../Refusal';
import { CALLBACK_PATH } from '../routes/signIn';
import { kakaoClient, type KakaoClient } from './kakaoClient';

// Answers in Kakao's place when there are no keys, so that the real sign-in code runs. Anyone may
// give any name, so its codes and tokens need no secrecy and simply carry the name.

const PREFIX = '/local-kakao';

/** A name is given on the page, or as a code at the callback. */
export const ANY_NAME_ROUTES = [`${PREFIX}/oauth/authorize`, CALLBACK_PATH];

const nameSchema = textSchema(LIMITS.labelLength).min(1);
const authorizeSchema = z.object({ redirect_uri: z.string(), state: z.string() });

type Authorize = z.infer<typeof authorizeSchema>;

const encode = (name: string): string => Buffer.from(name).toString('base64url');
const decode = (code: string): string => Buffer.from(code, 'base64url').toString();

/** A 63-bit number, like Kakao's, that is the same for the same name. */
export function localKakaoId(name: string): string {
  return `${hash('sha256', name.toLowerCase(), 'buffer').readBigUInt64BE() >> 1n}`;
}

/** The real client, reaching these routes inside the process. */
export function localKakaoClient(api: Api): KakaoClient {
  const settings = { clientId: 'local', adminKey: 'local', authUrl: PREFIX, apiUrl: PREFIX };
  return kakaoClient(settings, async (url, request) => {
    const { body, statusCode } = await api.inject({ url, ...request });
    return new Response(body, { status: statusCode });
  });
}

function callback(
  { origin }: FastifyRequest,
  { redirect_uri, state }: Authorize,
  answer: { code: string } | { error: string },
): string {
  if (redirect_uri !== origin + CALLBACK_PATH) {
    throw new Refusal('invalid', 'redirect_uri: is not registered', 'redirect_uri');
  }
  return `${redirect_uri}?${new URLSearchParams({ ...answer, state })}`;
}

function askName(reply: FastifyReply, query: Authorize, refusedName?: string): FastifyReply {
  return sendPage(reply, localSignInPage, {
    action: reply.request.url,
    cancelUrl: callback(reply.request, query, { error: 'access_denied' }),
    name: refusedName ?? '',
    invalid: refusedName !== undefined,
  });
}

interface LocalKakaoOptions {
  /** The page is skipped, and everyone signs in as the user of their language. */
  onlyNames?: Record<Language, string>;
}

export async function localKakaoRoutes(api: Api, { onlyNames }: LocalKakaoOptions): Promise<void> {
  await api.register(formbody);
  const authorize = { hide: true, querystring: authorizeSchema };

  api.get(`${PREFIX}/oauth/authorize`, { schema: authorize }, (request, reply) => {
    const onlyName = onlyNames?.[languageOf(request)];
    if (onlyName)
      return reply.redirect(callback(request, request.query, { code: encode(onlyName) }));
    return askName(reply, request.query);
  });

  api.post(
    `${PREFIX}/oauth/authorize`,
    { schema: { ...authorize, body: z.object({ name: z.string() }) } },
    (request, reply) => {
      const { query, body } = request;
      const { data: name } = nameSchema.safeParse(body.name);
      if (name) return reply.redirect(callback(request, query, { code: encode(name) }), 303);
      return askName(reply.code(400), query, body.name);
    },
  );

  api.post(
    `${PREFIX}/oauth/token`,
    { schema: { hide: true, body: z.object({ code: z.string() }) } },
    ({ body }) => ({ token_type: 'bearer', access_token: body.code }),
  );

  api.get(`${PREFIX}/v2/user/me`, { schema: { hide: true } }, (request, reply) => {
    const nickname = decode(bearerToken(request) ?? '');
    const account = JSON.stringify({ profile: { nickname } });
    return reply
      .type('application/json')
      .send(`{"id":${localKakaoId(nickname)},"kakao_account":${account}}`);
  });

  api.post(`${PREFIX}/v1/user/unlink`, { schema: { hide: true } }, () => ({}));
}
