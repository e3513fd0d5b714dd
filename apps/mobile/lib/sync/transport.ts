import {
  ACCOUNT_HEADER,
  CURSOR_HEADER,
  PROTOCOL_VERSION,
  REPEAT_HEADER,
  type Session,
  VERSION_HEADER,
  WRITE_ID_HEADER,
} from '@chagok/contract';
import {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
} from 'axios';
import { apiErrorOf } from '@/lib/api/apiErrorOf';
import type { QueuedWrite } from '@/lib/store/queuedWrite';
import type { Write } from '@/lib/store/write';
import { readChanges, type ReadChanges } from './rules/readChanges';
import type { Reply } from './rules/verdict';

const REFRESH_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 120_000;

function routeOf(write: Write): [method: string, url: string] {
  const plan = 'planId' in write ? `/plans/${write.planId}` : '';
  switch (write.type) {
    case 'updateUser':
      return ['PATCH', '/me'];
    case 'createOffDay':
      return ['POST', '/me/off-days'];
    case 'deleteOffDay':
      return ['DELETE', `/me/off-days/${write.id}`];
    case 'createPlan':
      return ['POST', '/plans'];
    case 'updatePlan':
      return ['PATCH', plan];
    case 'deletePlan':
      return ['DELETE', plan];
    case 'saveSchedule':
      return ['PUT', `${plan}/processes`];
    case 'updateProcess':
      return ['PATCH', `${plan}/processes/${write.id}`];
    case 'createItem':
      return ['POST', `${plan}/${write.kind}s`];
    case 'updateItem':
      return ['PATCH', `${plan}/${write.kind}s/${write.id}`];
    case 'deleteItem':
      return ['DELETE', `${plan}/${write.kind}s/${write.id}`];
    case 'createExpense':
      return ['POST', `${plan}/expenses`];
    case 'updateExpense':
      return ['PATCH', `${plan}/expenses/${write.id}`];
    case 'deleteExpense':
      return ['DELETE', `${plan}/expenses/${write.id}`];
    case 'createDefect':
      return ['POST', `${plan}/defects`];
    case 'updateDefect':
      return ['PATCH', `${plan}/defects/${write.id}`];
    case 'deleteDefect':
      return ['DELETE', `${plan}/defects/${write.id}`];
    case 'uploadPhoto':
      return ['POST', '/photos'];
    case 'revokeShare':
      return ['DELETE', `/shares/${write.token}`];
  }
}

function failureOf(error: unknown): Reply {
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response || response.status < 400) return { type: 'silence' };
  return {
    type: 'error',
    status: response.status,
    error: apiErrorOf(error) ?? undefined,
    retryAfterMs: Number(response.headers['retry-after']) * 1000 || undefined,
    cursor: response.headers[CURSOR_HEADER],
  };
}

export interface Reading {
  /** Without it, the whole account is read. */
  since?: string;
  /** The furthest that this device has seen the account go. */
  seen?: string;
}

/** One account's way to the server. Neither call rejects. */
export interface Transport {
  send(queued: QueuedWrite, seen?: string): Promise<Reply>;
  /** `changes` is null when nothing changed. */
  refresh(reading: Reading): Promise<{ changes: ReadChanges | null } | Reply>;
}

function bodyOf(write: Write): unknown {
  if (write.type === 'saveSchedule') return { ...write.body, removed: write.change.removed };
  return 'body' in write ? write.body : undefined;
}

/** Bound to one session, so that no other account can ever send this one's writes. */
export function createTransport(
  http: AxiosInstance,
  { token, user }: Session,
  photoPart: (id: string) => Promise<Blob | null>,
): Transport {
  async function request(
    config: AxiosRequestConfig,
    seen?: string,
  ): Promise<AxiosResponse<unknown>> {
    const headers = {
      ...config.headers,
      Authorization: `Bearer ${token}`,
      [ACCOUNT_HEADER]: user.id,
      [VERSION_HEADER]: PROTOCOL_VERSION,
      [CURSOR_HEADER]: seen,
    };
    const response = await http.request<unknown>({ ...config, headers });
    // A Wi-Fi login page answers anything with 200, and has stored nothing.
    if (response.status !== 204 && typeof response.data !== 'object') {
      throw new Error('The reply is not from the backend.');
    }
    return response;
  }

  return {
    async send({ id, write }, seen) {
      const [method, url] = routeOf(write);
      const config = { method, url, data: bodyOf(write), headers: { [WRITE_ID_HEADER]: id } };
      if (write.type === 'uploadPhoto') {
        const photo = await photoPart(write.id);
        if (!photo) return { type: 'photoLost' };
        const form = new FormData();
        form.append('id', write.id);
        form.append('photo', photo);
        Object.assign(config, { data: form, timeout: UPLOAD_TIMEOUT_MS });
      }
      return request(config, seen).then(
        ({ headers }): Reply => ({
          type: 'ok',
          cursor: headers[CURSOR_HEADER],
          isRepeat: REPEAT_HEADER in headers,
        }),
        failureOf,
      );
    },

    refresh({ since, seen }) {
      const config = { url: '/changes', params: { cursor: since }, timeout: REFRESH_TIMEOUT_MS };
      return request(config, seen).then(({ status, data }) => {
        const changes = status === 204 ? null : readChanges(data, user);
        return changes || status === 204 ? { changes } : { type: 'error', status };
      }, failureOf);
    },
  };
}
