import { Refusal } from '../Refusal';
import type { Api } from './Api';

const PROXY_HEADERS = ['forwarded', 'x-forwarded-for', 'x-real-ip'];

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

/** Nor does it keep out a tunnel or proxy on the same machine. */
export function refuseProxies(api: Api): void {
  api.addHook('onRequest', async ({ headers }) => {
    const header = PROXY_HEADERS.find((name) => name in headers);
    if (header)
      throw new Refusal('invalid', 'The local sign-in is not served through a proxy.', header);
  });
}
