import { shareCreateSchema, shareLinkSchema, type ShareLink } from '@chagok/contract';
import { z } from 'zod';
import { instant } from '../clock';
import { readList } from '../database/pages';
import type { Api } from '../http/Api';
import { sendLists } from '../http/sendLists';
import { createShare, listActiveShares, revokeShare, SHARE_TOKEN } from '../services/shares';
import { loadUserRow } from '../services/users';
import { write } from '../services/write';
import { noContent } from './replies';

export async function shareRoutes(api: Api): Promise<void> {
  const { context } = api;

  api.get(
    '/shares',
    { schema: { summary: 'List active links', response: { 200: z.array(shareLinkSchema) } } },
    async ({ caller: { userId } }, reply) => {
      const links = await readList<ShareLink>(
        (page) => listActiveShares(context.db, { userId }, instant(context.clock), page),
        () => loadUserRow(context.db, userId),
      );
      return sendLists(reply, links);
    },
  );

  api.post(
    '/shares',
    {
      schema: {
        summary: 'Make a link to defects',
        body: shareCreateSchema,
        response: { 201: shareLinkSchema },
      },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await createShare(context, caller, body.defectIds)),
  );

  api.delete(
    '/shares/:token',
    {
      schema: {
        summary: 'Revoke a link',
        params: z.object({ token: z.string().regex(SHARE_TOKEN) }),
        response: { 204: noContent },
      },
    },
    async ({ caller, params }, reply) => {
      await write(context, caller, (tx) => revokeShare(tx, params.token));
      return reply.code(204).send();
    },
  );
}
