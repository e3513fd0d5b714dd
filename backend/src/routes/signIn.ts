import {
  APP_SCHEME,
  sessionSchema,
  SIGN_IN_RETURN_PATH,
  signInSchema,
  signInStartSchema,
  textSchema,
} from '@chagok/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { Refusal } from '../Refusal';
import { openSession } from '../services/sessions';
import { finishSignIn, returnFromKakao, startSignIn, type SignInStart } from '../services/signIn';
import { findOrCreateUser } from '../services/users';

export const CALLBACK_PATH = '/auth/kakao/callback';

const EXPO_GO_RETURN = new RegExp(`^exp://[\\w.-]+(:\\d+)?/--/${SIGN_IN_RETURN_PATH}$`);

const kakaoAnswerSchema = z
  .object({ code: textSchema(1000), error: z.string(), state: z.string() })
  .partial();

const redirect = { 302: z.undefined().describe('A redirect') };

function webReturn({ origin }: FastifyRequest): string {
  return `${origin}/${SIGN_IN_RETURN_PATH}`;
}

export async function redirectToKakao(
  { server, origin }: FastifyRequest,
  reply: FastifyReply,
  start: Omit<SignInStart, 'redirectUri'>,
): Promise<FastifyReply> {
  const address = await startSignIn(server.context, {
    ...start,
    redirectUri: origin + CALLBACK_PATH,
  });
  return reply.redirect(new URL(address, origin).href);
}

export async function signInRoutes(api: Api, options: { allowExpoGo: boolean }): Promise<void> {
  const { context } = api;
  api.addHook('onRequest', async (_, reply) => void reply.header('cache-control', 'no-store'));

  api.get(
    '/auth/kakao/start',
    {
      schema: {
        summary: 'Begin a sign-in in the browser',
        querystring: signInStartSchema.extend({
          state: signInStartSchema.shape.state.regex(/^\P{Cc}*$/u),
        }),
        response: redirect,
      },
    },
    (request, reply) => {
      const { state, codeChallenge, returnTo = webReturn(request) } = request.query;
      const isAllowed =
        returnTo === webReturn(request) ||
        returnTo === `${APP_SCHEME}://${SIGN_IN_RETURN_PATH}` ||
        (options.allowExpoGo && EXPO_GO_RETURN.test(returnTo));
      if (!isAllowed)
        throw new Refusal('invalid', 'returnTo: is not an address of this app', 'returnTo');
      return redirectToKakao(request, reply, { appState: state, codeChallenge, returnTo });
    },
  );

  api.get(
    CALLBACK_PATH,
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Where Kakao sends the browser back',
        querystring: kakaoAnswerSchema,
        response: redirect,
      },
    },
    async (request, reply) =>
      reply.redirect(await returnFromKakao(context, request.query, webReturn(request))),
  );

  api.post(
    '/auth/kakao',
    {
      schema: {
        summary: 'Trade the one-time code for a session',
        body: signInSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      const profile = await finishSignIn(context, body.code, body.codeVerifier);
      return openSession(context, await findOrCreateUser(context, profile));
    },
  );
}
