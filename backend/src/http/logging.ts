import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
}

/** One line a request. It names the route's pattern, because addresses hold tokens and codes. */
class RouteLog extends LogController {
  override incomingRequest(): void {}

  override serverListening(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.userId,
    };
    if (err) request.log.warn({ ...line, err }, 'reply failed');
    else request.log.info(line, 'request');
  }

  override replyAlreadySent(_: Error, request: FastifyRequest): void {
    this.headersAlreadySent(null, request);
  }

  override headersAlreadySent(_: unknown, request: FastifyRequest): void {
    request.log.warn({ route: request.routeOptions.url }, 'reply was already sent');
  }
}

export function logging(log: LogOptions): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new RouteLog(),
    logger: {
      ...log,
      serializers: {
        req: (request) => ({ method: request.method }),
        // Drivers hang the failed row and its values on their errors, so only these are kept.
        err: ({ name, code, message, stack = '' }: FastifyError) => ({
          type: name,
          code,
          message,
          stack,
        }),
      },
    },
  };
}
