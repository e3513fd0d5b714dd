import { idSchema, processPatchSchema, processSchema, scheduleSaveSchema } from '@chagok/contract';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { sendLists } from '../http/sendLists';
import {
  listProcesses,
  listProcessTexts,
  readSchedule,
  updateProcess,
} from '../services/processes';
import { saveSchedule } from '../services/saveSchedule';
import { write } from '../services/write';
import { planParams } from './plans';
import { sendWritten, written } from './replies';

export async function processRoutes(api: Api): Promise<void> {
  const { context } = api;
  const { db } = context;
  const response = { 200: z.array(processSchema) };

  api.get(
    '/plans/:id/processes',
    { schema: { summary: "List a plan's processes in rank order", params: planParams, response } },
    async ({ caller: { userId }, params: { id } }, reply) =>
      sendLists(reply, await readSchedule({ db, userId }, id)),
  );

  api.put(
    '/plans/:id/processes',
    {
      schema: {
        summary: 'Save a whole schedule',
        params: planParams,
        body: scheduleSaveSchema,
        response,
      },
    },
    async ({ caller, params: { id }, body }, reply) => {
      await write(context, caller, (tx) => saveSchedule(tx, id, body));
      return sendLists(reply, await listProcessTexts(db, { userId: caller.userId, planId: id }));
    },
  );

  api.patch(
    '/plans/:id/processes/:processId',
    {
      schema: {
        summary: "Change a process's details",
        params: planParams.extend({ processId: idSchema }),
        body: processPatchSchema,
        response: written(200, processSchema),
      },
    },
    async ({ caller, params: { id: planId, processId: id }, body }, reply) => {
      await write(context, caller, (tx) => updateProcess(tx, planId, id, body));
      return sendWritten(reply, 200, await listProcesses(db, { userId: caller.userId, id }));
    },
  );
}
