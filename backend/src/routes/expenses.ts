import { expenseCreateSchema, expensePatchSchema, expenseSchema, idSchema } from '@chagok/contract';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { createExpense, deleteExpense, listExpenses, updateExpense } from '../services/expenses';
import { write } from '../services/write';
import { planParams } from './plans';
import { noContent, sendPlanList, sendWritten, written } from './replies';

const params = planParams.extend({ expenseId: idSchema });

export async function expenseRoutes(api: Api): Promise<void> {
  const { context } = api;
  const { db } = context;

  api.get(
    '/plans/:id/expenses',
    {
      schema: {
        summary: "List a plan's expenses",
        params: planParams,
        response: { 200: z.array(expenseSchema) },
      },
    },
    ({ params: { id } }, reply) => sendPlanList(reply, id, listExpenses),
  );

  api.post(
    '/plans/:id/expenses',
    {
      schema: {
        summary: 'Add an expense',
        params: planParams,
        body: expenseCreateSchema,
        response: written(201, expenseSchema),
      },
    },
    async ({ caller, params: { id: planId }, body }, reply) => {
      await write(context, caller, (tx) => createExpense(tx, planId, body));
      return sendWritten(
        reply,
        201,
        await listExpenses(db, { userId: caller.userId, id: body.id }),
      );
    },
  );

  api.patch(
    '/plans/:id/expenses/:expenseId',
    {
      schema: {
        summary: 'Change some fields of an expense',
        params,
        body: expensePatchSchema,
        response: written(200, expenseSchema),
      },
    },
    async ({ caller, params: { id: planId, expenseId: id }, body }, reply) => {
      await write(context, caller, (tx) => updateExpense(tx, planId, id, body));
      return sendWritten(reply, 200, await listExpenses(db, { userId: caller.userId, id }));
    },
  );

  api.delete(
    '/plans/:id/expenses/:expenseId',
    { schema: { summary: 'Delete an expense', params, response: { 204: noContent } } },
    async ({ caller, params: { id: planId, expenseId: id } }, reply) => {
      await write(context, caller, (tx) => deleteExpense(tx, planId, id));
      return reply.code(204).send();
    },
  );
}
