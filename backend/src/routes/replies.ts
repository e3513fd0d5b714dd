import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Database } from '../database/openDatabase';
import { readList, type Page } from '../database/pages';
import { sendLists } from '../http/sendLists';
import { requireOwn, type Selection } from '../services/records';

export const noContent = z.undefined().describe('No content');

/** The answers of a write. A repeat may arrive after its record was deleted, and then gets 204. */
export function written<Schema extends z.ZodType>(
  status: 200 | 201,
  schema: Schema,
): Record<number, Schema | typeof noContent> {
  return { [status]: schema, 204: noContent };
}

export function sendWritten(
  reply: FastifyReply,
  status: 200 | 201,
  [record]: unknown[],
): FastifyReply {
  return reply.code(record ? status : 204).send(record);
}

/** Sends one of a plan's lists, if the plan is the caller's. */
export async function sendPlanList<Item>(
  reply: FastifyReply,
  planId: string,
  read: (db: Database, selection: Selection, page: Page<Item>) => Promise<Item[]>,
): Promise<void> {
  const { db } = reply.server.context;
  const { userId } = reply.request.caller;
  const requirePlan = (): Promise<void> => requireOwn({ db, userId }, { kind: 'plan', id: planId });
  await requirePlan();
  const list = await readList<Item>((page) => read(db, { userId, planId }, page), requirePlan);
  await sendLists(reply, list);
}
