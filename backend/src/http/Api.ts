import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Caller, Context } from '../services/Context';
import type { Housekeeping } from '../services/housekeeping';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
    housekeeping: Housekeeping;
  }

  interface FastifyRequest {
    /** The user whose token came with the request, if any. */
    userId: string | undefined;
    /** Set on the routes that need a token. */
    caller: Caller;
    /** The address at which users reach this backend. */
    readonly origin: string;
  }
}

/** Fastify, with request types taken from each route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
