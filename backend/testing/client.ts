import { randomUUID } from 'node:crypto';
import { WRITE_ID_HEADER } from '@chagok/contract';
import { send, type PlainRequest, type Target } from './signIn';

export interface Answer<Body> {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, a Buffer if it is an image, and else text. */
  body: Body;
}

export async function answerOf<Body>(reply: Promise<Response>): Promise<Answer<Body>> {
  const response = await reply;
  const { status, headers } = response;
  const type = headers.get('content-type') ?? '';
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = type.includes('json') && bytes.length > 0;
  return {
    status,
    headers,
    body: isJson ? JSON.parse(`${bytes}`) : type.startsWith('image/') ? bytes : `${bytes}`,
  };
}

/** One user's calls to the API. */
export class Client {
  constructor(
    readonly target: Target,
    readonly token?: string,
  ) {}

  private get authorization(): Record<string, string> {
    return this.token ? { authorization: `Bearer ${this.token}` } : {};
  }

  call<Body>(
    method: PlainRequest['method'],
    url: string,
    json?: unknown,
    writeId?: string,
  ): Promise<Answer<Body>> {
    const headers = {
      ...this.authorization,
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...(writeId && { [WRITE_ID_HEADER]: writeId }),
    };
    return answerOf(send(this.target, url, { method, headers, body: JSON.stringify(json) }));
  }

  /** Like `call`, but gives the body alone and throws unless the answer is 2xx. */
  async ok<Body>(method: PlainRequest['method'], url: string, json?: unknown): Promise<Body> {
    const { status, body } = await this.call<Body>(method, url, json);
    if (status >= 300) throw new Error(`${method} ${url} gave ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  async postForm<Body>(url: string, form: FormData): Promise<Answer<Body>> {
    const encoded = new Response(form);
    const headers = { ...this.authorization, ...Object.fromEntries(encoded.headers) };
    const body = Buffer.from(await encoded.arrayBuffer());
    return answerOf(send(this.target, url, { method: 'POST', headers, body }));
  }

  upload(photo: Buffer, id: string = randomUUID()): Promise<Answer<{ id: string; path: string }>> {
    const form = new FormData();
    form.set('id', id);
    form.set('photo', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'photo.jpg');
    return this.postForm('/photos', form);
  }
}
