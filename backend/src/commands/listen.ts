import { isIPv6, type AddressInfo } from 'node:net';
import type { Api } from '../http/Api';
import { failWith, PlainError } from '../PlainError';
import type { Settings } from '../settings';

const SHUTDOWN_MS = 10_000;

/** Finishes the requests in hand, then closes the database. A second signal ends it at once. */
function stopOnSignal(api: Api): void {
  async function stop(): Promise<void> {
    // A connection that was busy at first stays open for keep-alive once it falls idle.
    setInterval(() => api.server.closeIdleConnections(), 50).unref();
    setTimeout(() => api.server.closeAllConnections(), SHUTDOWN_MS).unref();
    await api.close();
    process.exit(0);
  }
  process.once('SIGTERM', stop).once('SIGINT', stop);
}

/** Serves until a signal comes, and gives the address to open. */
export async function listen(api: Api, { host, port, publicUrl }: Settings): Promise<string> {
  await api.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE')
      failWith(`HOST ${host} and PORT ${port} cannot be used`)(error);
    throw new PlainError(
      `Port ${port} is already in use. Stop what uses it, or set PORT to another.`,
    );
  });
  stopOnSignal(api);
  api.housekeeping.start();

  const bound = api.server.address() as AddressInfo;
  const reachable = { '0.0.0.0': '127.0.0.1', '::': '::1' }[host] ?? host;
  const local = `http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${bound.port}`;
  return publicUrl && publicUrl !== local ? `${publicUrl} (listening on ${local})` : local;
}
