import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../Refusal';
import type { Api } from './Api';

/** Expo puts a hash of the content in the name of every file under these. */
const HASHED_FILES = /^\/(_expo\/static|assets)\//;

function isAppScreen({ method, url, headers }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  const wantsPage = headers.accept?.includes('text/html') === true;
  return (method === 'GET' || method === 'HEAD') && wantsPage && extname(path) === '';
}

/** Serves the app's web build as a single-page app, and answers every unknown address. */
export async function webApp(api: Api, root: string | undefined): Promise<void> {
  if (root) {
    await api.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      // npm gives every packed file the same time, so two releases' pages would look unchanged.
      etag: false,
      lastModified: false,
      logLevel: 'warn',
    });
    api.addHook('onSend', async (request, reply) => {
      const isHashed = reply.statusCode < 400 && HASHED_FILES.test(request.url);
      reply.header('vary', 'accept-encoding');
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
  }

  api.setNotFoundHandler((request, reply) => {
    if (root && isAppScreen(request)) return reply.code(200).sendFile('index.html');
    throw new Refusal('not_found', 'There is nothing at this address.');
  });
}
