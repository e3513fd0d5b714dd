import {
  changesQuerySchema,
  changesSchema,
  idSchema,
  userPatchSchema,
  userSchema,
} from '@chagok/contract';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { bearerToken } from '../http/authentication';
import { sendLists } from '../http/sendLists';
import { readChanges } from '../services/changes';
import { eraseAccount, wasErased } from '../services/eraseAccount';
import { closeSession } from '../services/sessions';
import { loadUserRow, toUser, updateUser } from '../services/users';
import { write } from '../services/write';
import { noContent } from './replies';

export async function accountRoutes(api: Api): Promise<void> {
  const { context } = api;

  api.get(
    '/me',
    { schema: { summary: 'Read the signed-in user', response: { 200: userSchema } } },
    async ({ caller }) => toUser(await loadUserRow(context.db, caller.userId)),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: "Change the user's settings",
        body: userPatchSchema,
        response: { 200: userSchema },
      },
    },
    async ({ caller, body }) => {
      await write(context, caller, (tx) => updateUser(tx, body));
      return toUser(await loadUserRow(context.db, caller.userId));
    },
  );

  api.delete(
    '/me',
    {
      schema: {
        summary: 'Erase the account and unlink it from Kakao',
        response: { 204: noContent },
      },
    },
    async ({ caller }, reply) => {
      await eraseAccount(context, caller.userId, { unlink: true });
      await api.housekeeping.afterDeletion();
      return reply.code(204).send();
    },
  );

  api.get(
    '/deleted-accounts',
    {
      schema: {
        summary: 'Ask whether an account that a device still holds was deleted',
        querystring: z.object({ id: idSchema }),
        response: { 200: z.object({ isDeleted: z.boolean() }) },
      },
    },
    async ({ query }) => ({ isDeleted: await wasErased(context.db, query.id) }),
  );

  api.delete(
    '/auth/session',
    { schema: { summary: 'Sign this device out', response: { 204: noContent } } },
    async (request, reply) => {
      await closeSession(context, bearerToken(request) ?? '');
      return reply.code(204).send();
    },
  );

  api.get(
    '/changes',
    {
      schema: {
        summary: 'Read what changed after a cursor',
        querystring: changesQuerySchema,
        response: { 200: changesSchema, 204: noContent },
      },
    },
    async ({ caller, query }, reply) => {
      const changes = await readChanges(context, caller, query.cursor);
      return changes ? sendLists(reply, changes) : reply.code(204).send();
    },
  );
}
