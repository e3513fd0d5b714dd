import {
  ACCOUNT_HEADER,
  CURSOR_HEADER,
  idSchema,
  OLDEST_PROTOCOL_VERSION,
  REPEAT_HEADER,
  VERSION_HEADER,
  WRITE_ID_HEADER,
} from '@chagok/contract';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../Refusal';
import { sha256 } from '../secrets';
import { wasErased } from '../services/eraseAccount';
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

function protocolOf({ headers }: FastifyRequest): number | undefined {
  if (headers[VERSION_HEADER] === undefined) return undefined;
  const protocol = Number(headers[VERSION_HEADER]);
  if (!Number.isInteger(protocol)) {
    throw new Refusal('invalid', `${VERSION_HEADER}: must be a whole number`, VERSION_HEADER);
  }
  if (protocol < OLDEST_PROTOCOL_VERSION) {
    throw new Refusal('update_needed', 'This app is too old for this server. Update it.');
  }
  return protocol;
}

async function refusalToSignedOut(api: Api, { headers }: FastifyRequest): Promise<Refusal> {
  const account = headers[ACCOUNT_HEADER];
  return account && (await wasErased(api.context.db, String(account)))
    ? new Refusal('account_deleted', 'This account was deleted.')
    : new Refusal('unauthorized', 'Sign in first.');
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
      throw await refusalToSignedOut(api, request);
    }
    request.caller = {
      userId,
      writeId: writeIdOf(request),
      protocol: protocolOf(request),
      seen: request.headers[CURSOR_HEADER]?.toString(),
      tell(cursor, isRepeat) {
        reply.header(CURSOR_HEADER, cursor);
        if (isRepeat) reply.header(REPEAT_HEADER, 'true');
      },
    };
    // Many clients name JSON on every request, and Fastify would then demand a body.
    if (request.method === 'DELETE') delete request.headers['content-type'];
  });

  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
}
