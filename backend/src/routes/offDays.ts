import { idSchema, offDayCreateSchema, offDaySchema } from '@chagok/contract';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { createOffDay, deleteOffDay, listOffDays } from '../services/offDays';
import { write } from '../services/write';
import { noContent, sendWritten, written } from './replies';

export async function offDayRoutes(api: Api): Promise<void> {
  const { context } = api;
  const { db } = context;

  api.get(
    '/me/off-days',
    { schema: { summary: 'List custom off days', response: { 200: z.array(offDaySchema) } } },
    ({ caller: { userId } }) => listOffDays(db, { userId }),
  );

  api.post(
    '/me/off-days',
    {
      schema: {
        summary: 'Add an off day',
        body: offDayCreateSchema,
        response: written(201, offDaySchema),
      },
    },
    async ({ caller, body }, reply) => {
      await write(context, caller, (tx) => createOffDay(tx, body));
      return sendWritten(reply, 201, await listOffDays(db, { userId: caller.userId, id: body.id }));
    },
  );

  api.delete(
    '/me/off-days/:id',
    {
      schema: {
        summary: 'Delete an off day',
        params: z.object({ id: idSchema }),
        response: { 204: noContent },
      },
    },
    async ({ caller, params: { id } }, reply) => {
      await write(context, caller, (tx) => deleteOffDay(tx, id));
      return reply.code(204).send();
    },
  );
}
