import { Refusal } from '../Refusal';
import type { Api } from './Api';

const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-real-ip', 'via'];

/** Whether a host name or address can only mean this machine. */
export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
}

/** Binding to loopback does not keep out a web page whose name was pointed at 127.0.0.1. */
export function requireLoopbackHost(api: Api): void {
  api.addHook('onRequest', ({ headers: { host = '' } }, _, done) => {
    if (isLoopback(host.replace(/:\d+$/, ''))) return done();
    const message =
      'host: this backend answers only to localhost until it has Kakao keys and PUBLIC_URL';
    done(new Refusal('invalid', message, 'host'));
  });
}

/**
 * Nor does it keep out a proxy on the same machine, which need add no header of its own. But
 * browsers send `Connection: keep-alive`, and a proxy does not pass that header on.
 */
export function refuseProxies(api: Api, routes: string[]): void {
  api.addHook('onRequest', ({ headers, routeOptions }, _, done) => {
    if (!routes.includes(routeOptions.url ?? '')) return done();
    const isKeptAlive = headers.connection?.toLowerCase() === 'keep-alive';
    const header = isKeptAlive ? PROXY_HEADERS.find((name) => name in headers) : 'connection';
    if (!header) return done();
    const message =
      'The local sign-in is not served through a proxy. A script on this machine must send "Connection: keep-alive".';
    done(new Refusal('invalid', message, header));
  });
}
