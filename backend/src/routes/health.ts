import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import type { Api } from '../http/Api';
import { Refusal } from '../Refusal';

const PATIENCE_MS = 3_000;

export async function healthRoutes(api: Api): Promise<void> {
  api.get(
    '/health',
    {
      // Every open app and the load balancer ask often.
      logLevel: 'warn',
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (_, reply) => {
      const timer = new AbortController();
      const answers = await Promise.race([
        api.context.db
          .selectFrom('users')
          .select('id')
          .limit(1)
          .execute()
          .then(
            () => true,
            () => false,
          ),
        delay(PATIENCE_MS, false, { signal: timer.signal }),
      ]).finally(() => timer.abort());
      if (!answers) throw new Refusal('unavailable', 'The database does not answer.');
      reply.header('cache-control', 'no-store');
      return { status: 'ok' as const };
    },
  );
}
