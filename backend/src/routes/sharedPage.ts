import { defectSchema, idSchema, instantSchema, photoQuerySchema } from '@chagok/contract';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { refuse } from '../http/errors';
import { sendLists } from '../http/sendLists';
import { noticePage } from '../pages/noticePage';
import { sendPage } from '../pages/sendPage';
import { sharedDefectsPage } from '../pages/sharedDefectsPage';
import { readSharedDefects, readSharedPhoto } from '../services/sharedDefects';
import { jpegResponse } from './photos';

const params = z.object({ token: z.string() });

const sharedDefectsSchema = z.object({
  planName: z.string(),
  expiresAt: instantSchema,
  defects: z.array(defectSchema.omit({ planId: true }).extend({ photoPaths: z.array(z.string()) })),
});

function wantsJson(request: FastifyRequest): boolean {
  return request.type(['html', 'json']) === 'json';
}

/** What a worker opens. Link previews fetch it too, so reading it changes nothing. */
export async function sharedPageRoutes(api: Api): Promise<void> {
  const { context } = api;

  api.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' });
  });

  api.setErrorHandler((error: FastifyError, request, reply) => {
    const refusal = refuse(error, request, reply);
    if (wantsJson(request)) return reply.send(refusal.toJSON());
    const notice =
      refusal.code === 'link_expired'
        ? 'linkExpired'
        : refusal.status < 429
          ? 'notFound'
          : 'tryLater';
    return sendPage(reply, noticePage, { notice });
  });

  api.get(
    '/s/:token',
    {
      schema: {
        summary: 'The shared defect page, or its JSON',
        params,
        response: {
          200: {
            description: 'The shared defects',
            content: {
              'application/json': { schema: sharedDefectsSchema },
              'text/html': { schema: z.string() },
            },
          },
        },
      },
    },
    async (request, reply) => {
      const shared = await readSharedDefects(context, request.params.token);
      if (!wantsJson(request)) return sendPage(reply, sharedDefectsPage, shared);
      const { planName, expiresAt, defects } = shared;
      return sendLists(reply, { planName, expiresAt, defects });
    },
  );

  api.get(
    '/s/:token/photos/:photoId',
    {
      // A page shows up to ten a defect, and they must not use up the reader's requests.
      config: { rateLimit: { max: 3000 } },
      schema: {
        summary: 'A photo of a shared defect',
        params: params.extend({ photoId: idSchema }),
        querystring: photoQuerySchema,
        response: { 200: jpegResponse },
      },
    },
    async ({ params: { token, photoId }, query }, reply) => {
      const photo = await readSharedPhoto(context, token, photoId, query.size);
      return reply.type('image/jpeg').send(photo);
    },
  );
}
