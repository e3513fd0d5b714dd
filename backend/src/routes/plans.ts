import { idSchema, planCreateSchema, planPatchSchema, planSchema } from '@chagok/contract';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { createPlan, deletePlan, listPlans, updatePlan } from '../services/plans';
import { requireOwn } from '../services/records';
import { write } from '../services/write';
import { noContent, sendWritten, written } from './replies';

export const planParams = z.object({ id: idSchema });

export async function planRoutes(api: Api): Promise<void> {
  const { context } = api;
  const { db } = context;

  api.get(
    '/plans',
    { schema: { summary: 'List plans', response: { 200: z.array(planSchema) } } },
    ({ caller: { userId } }) => listPlans(db, { userId }),
  );

  api.post(
    '/plans',
    {
      schema: {
        summary: 'Create a plan',
        body: planCreateSchema,
        response: written(201, planSchema),
      },
    },
    async ({ caller, body }, reply) => {
      await write(context, caller, (tx) => createPlan(tx, body));
      return sendWritten(reply, 201, await listPlans(db, { userId: caller.userId, id: body.id }));
    },
  );

  api.get(
    '/plans/:id',
    { schema: { summary: 'Read a plan', params: planParams, response: { 200: planSchema } } },
    async ({ caller: { userId }, params: { id } }) => {
      const [plan] = await listPlans(db, { userId, id });
      if (!plan) await requireOwn({ db, userId }, { kind: 'plan', id });
      return plan;
    },
  );

  api.patch(
    '/plans/:id',
    {
      schema: {
        summary: 'Change some fields of a plan',
        params: planParams,
        body: planPatchSchema,
        response: written(200, planSchema),
      },
    },
    async ({ caller, params: { id }, body }, reply) => {
      await write(context, caller, (tx) => updatePlan(tx, id, body));
      return sendWritten(reply, 200, await listPlans(db, { userId: caller.userId, id }));
    },
  );

  api.delete(
    '/plans/:id',
    {
      schema: {
        summary: 'Delete a plan and all in it',
        params: planParams,
        response: { 204: noContent },
      },
    },
    async ({ caller, params: { id } }, reply) => {
      await write(context, caller, (tx) => deletePlan(tx, id));
      await api.housekeeping.afterDeletion();
      return reply.code(204).send();
    },
  );
}
