import type { FastifyReply } from 'fastify';
import { z } from 'zod';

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

export function sendJsonText(reply: FastifyReply, json: string): FastifyReply {
  return reply.type('application/json; charset=utf-8').send(json);
}
