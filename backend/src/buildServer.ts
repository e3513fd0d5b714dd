import { LIMITS } from '@chagok/contract';
import accepts from '@fastify/accepts';
import compress from '@fastify/compress';
import Fastify, { type FastifyRequest } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { MINUTE, type Clock } from './clock';
import type { Database } from './database/openDatabase';
import type { Api } from './http/Api';
import { requireSignIn } from './http/authentication';
import { sendError } from './http/errors';
import { logging, type LogOptions } from './http/logging';
import { refuseProxies, requireLoopbackHost } from './http/loopback';
import { openApi } from './http/openApi';
import { rateLimits } from './http/rateLimits';
import { securityHeaders } from './http/securityHeaders';
import { webApp } from './http/webApp';
import { kakaoClient, type KakaoSettings } from './kakao/kakaoClient';
import { ANY_NAME_ROUTES, localKakaoClient, localKakaoRoutes } from './kakao/localKakao';
import type { Language } from './pages/messages';
import { accountRoutes } from './routes/account';
import { defectRoutes } from './routes/defects';
import { deletionPageRoutes } from './routes/deletionPage';
import { expenseRoutes } from './routes/expenses';
import { healthRoutes } from './routes/health';
import { kakaoWebhookRoutes } from './routes/kakaoWebhook';
import { offDayRoutes } from './routes/offDays';
import { photoRoutes } from './routes/photos';
import { planItemRoutes } from './routes/planItems';
import { planRoutes } from './routes/plans';
import { processRoutes } from './routes/processes';
import { sharedPageRoutes } from './routes/sharedPage';
import { shareRoutes } from './routes/shares';
import { signInRoutes } from './routes/signIn';
import { housekeeping } from './services/housekeeping';
import type { FileStore } from './storage/FileStore';

export interface ServerOptions {
  /** Already migrated. The server closes it. */
  db: Database;
  files: FileStore;
  clock?: Clock;
  /** Without it, the local sign-in page stands in for Kakao. */
  kakao?: KakaoSettings;
  publicUrl?: string;
  webDir?: string;
  log?: LogOptions;
  /** For each user. Absent or 0 means no limit. */
  rateLimitPerMinute?: number;
  trustProxy?: string;
  /** Keeps nothing, so it may serve the local sign-in to a phone and return to Expo Go. */
  isStandIn?: boolean;
  /** The local sign-in skips its page and takes the name for the visitor's language. */
  demoNames?: Record<Language, string>;
}

async function signedInRoutes(api: Api): Promise<void> {
  requireSignIn(api);
  api.register(accountRoutes).register(offDayRoutes);
  api.register(planRoutes).register(processRoutes).register(planItemRoutes).register(expenseRoutes);
  api.register(defectRoutes).register(photoRoutes).register(shareRoutes);
}

async function apiRoutes(api: Api, options: ServerOptions): Promise<void> {
  await api.register(compress, {
    globalDecompression: false,
    encodings: ['gzip'],
    // Ids hardly compress, so the usual level 6 takes twice as long to save 7% more.
    zlibOptions: { level: 3 },
  });
  if (options.rateLimitPerMinute) await rateLimits(api, options.rateLimitPerMinute);
  api.register(signInRoutes, { allowExpoGo: options.isStandIn === true });
  api.register(sharedPageRoutes).register(deletionPageRoutes).register(signedInRoutes);
}

/** The whole backend, not yet listening. */
export async function buildServer(options: ServerOptions): Promise<Api> {
  const { db, files, kakao, publicUrl, clock = () => new Date() } = options;
  const api = Fastify({
    ...logging(options.log ?? { level: 'silent' }),
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 5 * MINUTE,
    trustProxy: options.trustProxy,
    frameworkErrors: sendError,
    // Requests on open connections are served while closing, and not refused in another format.
    return503OnClosing: false,
    routerOptions: { maxParamLength: 1000, ignoreTrailingSlash: true },
  }).withTypeProvider<ZodTypeProvider>();

  const client = kakao ? kakaoClient(kakao) : localKakaoClient(api);
  api.decorate('context', { db, files, clock, log: api.log, kakao: client });
  api.decorate('housekeeping', housekeeping(api.context));
  api.decorateRequest('userId').decorateRequest('caller');
  api.decorateRequest('origin', {
    getter(this: FastifyRequest) {
      return publicUrl ?? `http://${this.headers.host}`;
    },
  });
  api.addHook('onClose', async () => {
    await api.housekeeping.stop();
    await db.destroy();
  });

  api.setValidatorCompiler(validatorCompiler);
  // Rows were checked on their way in, and services pick their columns by name.
  api.setSerializerCompiler(() => (data) => JSON.stringify(data));
  api.setErrorHandler(sendError);
  securityHeaders(api, publicUrl?.startsWith('https:') === true);
  if (!options.isStandIn && !(kakao && publicUrl)) requireLoopbackHost(api);
  if (!options.isStandIn && !kakao) refuseProxies(api, ANY_NAME_ROUTES);
  await api.register(accepts);
  await openApi(api);

  api.register(healthRoutes);
  api.register((scope: Api) => apiRoutes(scope, options));
  if (kakao) api.register(kakaoWebhookRoutes, kakao);
  else api.register(localKakaoRoutes, { onlyNames: options.demoNames });
  api.register((scope: Api) => webApp(scope, options.webDir));
  return api;
}
