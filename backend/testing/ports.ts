import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Distinct loopback ports that were free a moment ago. */
export async function freePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/**
 * For a server that cannot be told to take any port. Another program may take a free port first,
 * so `start` must wait for a sign from its own server, and is then tried again.
 */
export function onFreePorts<T>(count: number, start: (ports: number[]) => Promise<T>): Promise<T> {
  return freePorts(count).then((ports) =>
    start(ports).catch((error: Error) => {
      if (!/address already in use/i.test(error.message)) throw error;
      return onFreePorts(count, start);
    }),
  );
}
