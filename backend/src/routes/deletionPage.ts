import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { instant } from '../clock';
import type { Api } from '../http/Api';
import { refuse } from '../http/errors';
import { deletionConfirmPage, deletionIntroPage } from '../pages/deletionPages';
import { isDeletionWord } from '../pages/messages';
import { noticePage } from '../pages/noticePage';
import { sendPage } from '../pages/sendPage';
import { Refusal } from '../Refusal';
import { randomToken, sha256 } from '../secrets';
import { eraseAccount, oweUnlink } from '../services/eraseAccount';
import { finishSignIn } from '../services/signIn';
import { findUserId } from '../services/users';
import { redirectToKakao } from './signIn';

const PATH = '/delete-account';

/**
 * Deletes an account from any browser, without the app or scripts. The browser keeps the sign-in's
 * verifier in a cookie, so only the one that began the sign-in can confirm it.
 */
export async function deletionPageRoutes(api: Api): Promise<void> {
  const { context } = api;
  await api.register(formbody);
  await api.register(cookie);

  api.setErrorHandler((error: FastifyError, request, reply) => {
    refuse(error, request, reply);
    return sendPage(reply, deletionIntroPage, { failed: true });
  });

  api.get(PATH, { schema: { hide: true } }, (_, reply) =>
    sendPage(reply, deletionIntroPage, { failed: false }),
  );

  api.get(`${PATH}/start`, { schema: { hide: true } }, (request, reply) => {
    const verifier = randomToken();
    const secure = request.origin.startsWith('https:');
    reply.setCookie('verifier', verifier, { path: PATH, httpOnly: true, sameSite: 'lax', secure });
    const returnTo = `${request.origin}${PATH}/confirm`;
    return redirectToKakao(request, reply, {
      appState: 'delete',
      codeChallenge: sha256(verifier),
      returnTo,
    });
  });

  api.get(
    `${PATH}/confirm`,
    {
      schema: {
        hide: true,
        querystring: z.object({ code: z.string(), error: z.string() }).partial(),
      },
    },
    ({ query: { code, error } }, reply) =>
      code
        ? sendPage(reply, deletionConfirmPage, { code, mistyped: false })
        : sendPage(reply, deletionIntroPage, { failed: error !== 'access_denied' }),
  );

  api.post(
    `${PATH}/confirm`,
    { schema: { hide: true, body: z.object({ code: z.string(), word: z.string() }) } },
    async ({ body: { code, word }, cookies: { verifier } }, reply) => {
      if (!isDeletionWord(word))
        return sendPage(reply.code(400), deletionConfirmPage, { code, mistyped: true });
      if (!verifier) throw new Refusal('sign_in_failed', 'This browser did not begin the sign-in.');
      const { kakaoId } = await finishSignIn(context, code, verifier);
      const userId = await findUserId(context.db, kakaoId);
      // Signing in just now linked the Kakao account, whether or not it has data here.
      await (userId
        ? eraseAccount(context, userId, { unlink: true })
        : oweUnlink(context.db, kakaoId, instant(context.clock)));
      await api.housekeeping.afterDeletion();
      reply.clearCookie('verifier', { path: PATH });
      return sendPage(reply, noticePage, { notice: userId ? 'accountDeleted' : 'noAccount' });
    },
  );
}
