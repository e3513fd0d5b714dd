import { setImmediate } from 'node:timers/promises';
import type { Api } from '@chagok/backend';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export type Answer = Pick<AxiosResponse, 'status'> &
  Partial<Pick<AxiosResponse, 'data' | 'headers'>>;

export interface Request {
  /** `POST /plans` */
  line: string;
  config: InternalAxiosRequestConfig;
  /** With nothing, the request times out. */
  answer(answer?: Answer): void;
}

/** Lets the devices run until each of them waits for the network or a timer. */
export const settle = () => setImmediate();

/** The network between the devices and the real backend. A request waits until a test moves it. */
export class Wire {
  readonly waiting: Request[] = [];
  /** Every request that was made, in order. */
  readonly log: string[] = [];
  /** Taken off every write, to show what it is for. */
  droppedHeader?: string;

  readonly http = axios.create({
    adapter: (config) =>
      new Promise((resolve, reject) => {
        const line = `${config.method?.toUpperCase()} ${config.url}`;
        this.log.push(line);
        this.waiting.push({
          line,
          config,
          answer(answer) {
            const response = answer && { data: '', headers: {}, statusText: '', config, ...answer };
            if (response && response.status < 300) resolve(response);
            else
              reject(new AxiosError('The request failed.', undefined, config, undefined, response));
          },
        });
      }),
  });

  constructor(readonly api: Api) {}

  take(index = 0) {
    return this.waiting.splice(index, 1)[0];
  }

  /** Hands a request to the backend. The device has not heard the answer yet. */
  async deliver({ config }: Request): Promise<Answer> {
    const encoded = config.data instanceof FormData ? new Response(config.data) : undefined;
    const headers = config.headers.concat(encoded && Object.fromEntries(encoded.headers));
    if (this.droppedHeader && config.method !== 'get') headers.delete(this.droppedHeader);
    // XMLHttpRequest does the same.
    if (config.data === undefined) headers.delete('content-type');
    const reply = await this.api.inject({
      method: config.method as 'get',
      url: this.http.getUri(config),
      headers: headers.toJSON(true) as Record<string, string>,
      payload: encoded ? Buffer.from(await encoded.arrayBuffer()) : config.data,
    });
    return {
      status: reply.statusCode,
      data: reply.body,
      headers: reply.headers as Answer['headers'],
    };
  }

  /** Handles requests until none is left. By default each is delivered and answered. */
  async drain(
    handle = (request: Request): Promise<Answer | undefined> | Answer | undefined =>
      this.deliver(request),
  ) {
    for (await settle(); this.waiting.length > 0; await settle()) {
      const request = this.take();
      request.answer(await handle(request));
    }
  }

  /** Every request times out without arriving. */
  dropAll() {
    return this.drain(() => undefined);
  }

  /** Every request arrives, and no answer does. */
  loseReplies() {
    return this.drain((request) => this.deliver(request).then(() => undefined));
  }
}
