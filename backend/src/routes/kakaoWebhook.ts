import formbody from '@fastify/formbody';
import { z } from 'zod';
import type { Api } from '../http/Api';
import type { KakaoSettings } from '../kakao/kakaoClient';
import { Refusal } from '../Refusal';
import { sha256 } from '../secrets';
import { eraseAccount } from '../services/eraseAccount';
import { findUserId } from '../services/users';

const PATH = '/auth/kakao/unlinked';

const noticeSchema = z.object({ app_id: z.string(), user_id: z.string().regex(/^-?\d{1,20}$/) });

/** Kakao calls this when a user disconnects the app, or leaves Kakao, without going through us. */
export async function kakaoWebhookRoutes(
  api: Api,
  { adminKey, appId }: KakaoSettings,
): Promise<void> {
  await api.register(formbody);

  api.addHook('onRequest', async ({ headers }) => {
    // Hashes are compared, so the time taken says nothing about the key.
    if (!adminKey || sha256(headers.authorization ?? '') !== sha256(`KakaoAK ${adminKey}`)) {
      throw new Refusal('unauthorized', "This route needs Kakao's admin key.");
    }
  });

  async function erase(notice: z.infer<typeof noticeSchema>): Promise<Record<string, never>> {
    if (appId && notice.app_id !== appId) {
      throw new Refusal('unauthorized', 'The notice is for another Kakao app.', 'app_id');
    }
    const userId = await findUserId(api.context.db, notice.user_id);
    if (userId) await eraseAccount(api.context, userId, { unlink: false });
    // Kakao waits three seconds at most, so the photo files go after the answer.
    void api.housekeeping.afterDeletion();
    return {};
  }

  const schema = { summary: "Kakao's unlink webhook", response: { 200: z.object({}) } };
  api.get(
    PATH,
    { exposeHeadRoute: false, schema: { ...schema, querystring: noticeSchema } },
    ({ query }) => erase(query),
  );
  api.post(
    PATH,
    { schema: { ...schema, consumes: ['application/x-www-form-urlencoded'], body: noticeSchema } },
    ({ body }) => erase(body),
  );
}
