import { defectCreateSchema, defectPatchSchema, defectSchema, idSchema } from '@chagok/contract';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { createDefect, deleteDefect, listDefects, updateDefect } from '../services/defects';
import { write } from '../services/write';
import { planParams } from './plans';
import { noContent, sendPlanList, sendWritten, written } from './replies';

const params = planParams.extend({ defectId: idSchema });

export async function defectRoutes(api: Api): Promise<void> {
  const { context } = api;
  const { db } = context;

  api.get(
    '/plans/:id/defects',
    {
      schema: {
        summary: "List a plan's defects",
        params: planParams,
        response: { 200: z.array(defectSchema) },
      },
    },
    ({ params: { id } }, reply) => sendPlanList(reply, id, listDefects),
  );

  api.post(
    '/plans/:id/defects',
    {
      schema: {
        summary: 'Add a defect',
        params: planParams,
        body: defectCreateSchema,
        response: written(201, defectSchema),
      },
    },
    async ({ caller, params: { id: planId }, body }, reply) => {
      await write(context, caller, (tx) => createDefect(tx, planId, body));
      return sendWritten(reply, 201, await listDefects(db, { userId: caller.userId, id: body.id }));
    },
  );

  api.patch(
    '/plans/:id/defects/:defectId',
    {
      schema: {
        summary: 'Change some fields of a defect',
        params,
        body: defectPatchSchema,
        response: written(200, defectSchema),
      },
    },
    async ({ caller, params: { id: planId, defectId: id }, body }, reply) => {
      await write(context, caller, (tx) => updateDefect(tx, planId, id, body));
      return sendWritten(reply, 200, await listDefects(db, { userId: caller.userId, id }));
    },
  );

  api.delete(
    '/plans/:id/defects/:defectId',
    { schema: { summary: 'Delete a defect', params, response: { 204: noContent } } },
    async ({ caller, params: { id: planId, defectId: id } }, reply) => {
      await write(context, caller, (tx) => deleteDefect(tx, planId, id));
      await api.housekeeping.afterDeletion();
      return reply.code(204).send();
    },
  );
}
