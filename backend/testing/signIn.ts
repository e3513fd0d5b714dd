import { createHash, randomUUID } from 'node:crypto';
import type { Session } from '@chagok/contract';
import type { Api } from '../src/http/Api';

export interface PlainRequest {
  method?: 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** A backend in this process, or the address of a running one. */
export type Target = Api | string;

/** Sends one request, and follows no redirect. */
export async function send(
  target: Target,
  url: string,
  request: PlainRequest = {},
): Promise<Response> {
  if (typeof target === 'string') {
    const body =
      request.body instanceof Buffer
        ? new Uint8Array(request.body)
        : (request.body as string | undefined);
    return fetch(new URL(url, target), { ...request, body, redirect: 'manual' });
  }
  const { host, pathname, search } = new URL(url, 'http://localhost');
  const reply = await target.inject({
    ...request,
    url: pathname + search,
    headers: { host, connection: 'keep-alive', ...request.headers },
  });
  const headers = Object.entries(reply.headers).map(([name, value]): [string, string] => [
    name,
    `${value}`,
  ]);
  const body = reply.rawPayload.length > 0 ? new Uint8Array(reply.rawPayload) : null;
  return new Response(body, { status: reply.statusCode, headers });
}

export async function locationOf(reply: Promise<Response>): Promise<string> {
  const response = await reply;
  const text = await response.text();
  const location = response.headers.get('location');
  if (!location) throw new Error(`Expected a redirect, got ${response.status}: ${text}`);
  return location;
}

export function formPost(fields: Record<string, string>, headers = {}): PlainRequest {
  return {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
    body: `${new URLSearchParams(fields)}`,
  };
}

export function challengeOf(codeVerifier: string): string {
  return createHash('sha256').update(codeVerifier).digest('base64url');
}

/** Does what the user does in the browser on the local page, and gives the app's return address. */
export async function passLocalPage(
  target: Target,
  startUrl: string,
  name: string,
): Promise<string> {
  const page = await locationOf(send(target, startUrl));
  const callback = await locationOf(send(target, page, formPost({ name })));
  return locationOf(send(target, callback));
}

/** Signs in through the real flow and the local sign-in page. The same name is the same account. */
export async function signIn(target: Target, name: string): Promise<Session> {
  const codeVerifier = randomUUID();
  const start = `/auth/kakao/start?state=test&codeChallenge=${challengeOf(codeVerifier)}`;
  const code = new URL(await passLocalPage(target, start, name)).searchParams.get('code');
  const response = await send(target, '/auth/kakao', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ code, codeVerifier }),
  });
  if (!response.ok)
    throw new Error(`Sign-in failed with ${response.status}: ${await response.text()}`);
  return (await response.json()) as Session;
}
