import type { EventEmitter } from 'node:events';
import { runInThisContext } from 'node:vm';

/** Node's own globals, which Expo's and React Native's hide inside a test. */
const node: typeof globalThis = runInThisContext('globalThis');

/** The tests' `fetch`. It is also what netinfo probes with. */
export function loopbackFetch(url: string | URL, init?: RequestInit) {
  if (new node.URL(`${url}`).hostname !== '127.0.0.1') {
    throw new Error(`The app may only call its backend, not ${url}`);
  }
  return node.fetch(`${url}`, init);
}

interface FormPart {
  fieldName: string;
  string?: string;
  uri?: string;
  name?: string;
  type?: string;
}

/** The phone's connection. React Native's real XMLHttpRequest runs on top of it. */
export class Network {
  isConnected = true;
  /** Each request that the app has tried, as `GET /changes`. */
  readonly requests: string[] = [];
  /** Runs once the backend has answered, before the app hears of it. */
  onAnswer?: (request: string) => void;
  private readonly inFlight = new Map<number, AbortController>();

  constructor(private readonly readFile: (uri: string) => Uint8Array) {}

  get netInfoState() {
    const { isConnected } = this;
    return {
      type: isConnected ? 'wifi' : 'none',
      isConnected,
      isInternetReachable: isConnected,
      details: {},
    };
  }

  /** RCTNetworking. Once `events` has no listeners, nothing reaches the app any more. */
  nativeModule(events: EventEmitter) {
    let lastId = 0;
    return {
      addListener: (name: string, listener: (args: unknown[]) => void) => {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
      abortRequest: (id: number) => this.inFlight.get(id)?.abort(),
      sendRequest: async (
        method: string,
        _trackingName: string,
        url: string,
        headers: Record<string, string>,
        data: string | { getParts(): FormPart[] } | null,
        responseType: 'text' | 'base64',
        _incremental: boolean,
        timeout: number,
        onId: (id: number) => void,
      ) => {
        const id = ++lastId;
        const controller = new node.AbortController();
        this.inFlight.set(id, controller);
        onId(id);
        const signals = [
          controller.signal,
          ...(timeout ? [node.AbortSignal.timeout(timeout)] : []),
        ];
        const request = `${method} ${new node.URL(url).pathname}`;
        this.requests.push(request);
        try {
          await Promise.resolve();
          if (!this.isConnected) throw new Error('The Internet connection appears to be offline.');
          const isForm = typeof data === 'object' && data !== null;
          const { 'content-type': _, ...untyped } = headers;
          const response = await loopbackFetch(url, {
            method,
            headers: isForm ? untyped : headers,
            body: isForm ? this.multipart(data.getParts()) : data,
            signal: node.AbortSignal.any(signals),
          });
          const body = Buffer.from(await response.arrayBuffer());
          this.onAnswer?.(request);
          events.emit('didReceiveNetworkResponse', [
            id,
            response.status,
            Object.fromEntries(response.headers),
            url,
          ]);
          events.emit('didReceiveNetworkData', [
            id,
            body.toString(responseType === 'text' ? 'utf8' : 'base64'),
          ]);
          events.emit('didCompleteNetworkResponse', [id, null, false]);
        } catch (error) {
          const { name, message } = error as Error;
          events.emit('didCompleteNetworkResponse', [id, message, name === 'TimeoutError']);
        }
      },
    };
  }

  private multipart(parts: FormPart[]) {
    const form = new node.FormData();
    for (const { fieldName, string, uri, name, type } of parts) {
      if (uri === undefined) form.append(fieldName, string!);
      else if (!type) throw new Error('Binary FormData part needs a content-type header.');
      else form.append(fieldName, new node.Blob([this.readFile(uri)], { type }), name);
    }
    return form;
  }
}
