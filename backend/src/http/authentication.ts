import { idSchema, VERSION_HEADER, WRITE_ID_HEADER } from '@chagok/contract';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../Refusal';
import { sha256 } from '../secrets';
import { userIdOfSession } from '../services/sessions';
import type { Api } from './Api';

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function writeIdOf({ headers, method, url }: FastifyRequest): string | undefined {
  const key = headers[WRITE_ID_HEADER];
  if (key === undefined) return undefined;
  if (!idSchema.safeParse(key).success) {
    throw new Refusal('invalid', `${WRITE_ID_HEADER}: must be a UUID`, WRITE_ID_HEADER);
  }
  // A key reused by mistake at another address must not swallow that write.
  return sha256(`${key} ${method} ${url}`);
}

/** Makes every route of this scope need a token. */
export function requireSignIn(api: Api): void {
  // The rate limit runs between the two hooks, so it counts by user, and counts bad tokens too.
  api.addHook('onRequest', async (request, reply) => {
    const token = bearerToken(request);
    request.userId = token && (await userIdOfSession(api.context, token));
    reply.header('cache-control', 'no-store');
  });

  api.addHook('preParsing', async (request, reply) => {
    const { userId } = request;
    if (!userId) {
      reply.header('www-authenticate', 'Bearer');
      throw new Refusal('unauthorized', 'Sign in first.');
    }
    const protocol = Number(request.headers[VERSION_HEADER]) || undefined;
    request.caller = { userId, writeId: writeIdOf(request), protocol };
    // Many clients name JSON on every request, and Fastify would then demand a body.
    if (request.method === 'DELETE') delete request.headers['content-type'];
  });

  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
}
