import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE } from '../clock';
import { Refusal } from '../Refusal';
import type { Api } from './Api';

const ANONYMOUS_SHARE = 1 / 10;

/** Counts requests by user where there is one, and else by address. Each instance counts alone. */
export async function rateLimits(api: Api, perUserMinute: number): Promise<void> {
  const perAddressMinute = Math.ceil(perUserMinute * ANONYMOUS_SHARE);
  await api.register(rateLimit, {
    timeWindow: MINUTE,
    cache: 50_000,
    keyGenerator: (request) => request.userId ?? normalizeIP(request.ip),
    max: (request) => (request.userId ? perUserMinute : perAddressMinute),
    errorResponseBuilder: (_, { max, after }) =>
      new Refusal('rate_limited', `At most ${max} requests a minute. Try again in ${after}.`),
  });
}
