import { LIMITS } from '@chagok/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal } from '../Refusal';

// Codes from Node, SQLite and PostgreSQL (whose classes 08 and 57 are lost connections).
const STORAGE_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const UNREACHABLE =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY|08|57|53300)/;
// The pg driver's own connection errors carry no code.
const PG_CONNECTION_LOST =
  /^(Connection terminated|Client has encountered|timeout exceeded|Query read timeout)/;

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', statusCode = 500, message, validationContext } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [issue] = error.validation;
    const field = issue?.instancePath.slice(1).replaceAll('/', '.') || validationContext;
    return new Refusal('invalid', `${field}: ${issue?.message}`, field);
  }
  if (statusCode === 413) {
    const limit = `A request may hold at most ${LIMITS.jsonBytes / 1024 ** 2} MB of JSON.`;
    return new Refusal('body_too_large', limit, 'body');
  }
  if (statusCode < 500) {
    return new Refusal('invalid', message, code.startsWith('FST_ERR_CTP') ? 'body' : undefined);
  }
  if (STORAGE_FULL.test(code)) {
    return new Refusal('storage_full', 'The server is out of storage. Nothing was saved.');
  }
  if (UNREACHABLE.test(code) || PG_CONNECTION_LOST.test(message)) {
    return new Refusal('unavailable', 'The server cannot reach its storage. Try again shortly.');
  }
  return new Refusal('internal', 'The server failed. Try again shortly.');
}

/** Sets the status for an error, logs it if it is the server's fault, and gives its reason. */
export function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): Refusal {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error }, 'request failed');
  reply.code(refusal.status).header('cache-control', 'no-store');
  return refusal;
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refuse(error, request, reply);
  reply.type('application/json').send(JSON.stringify(refusal));
}
