import { changesSchema, PROTOCOL_VERSION, VERSION_HEADER, WRITE_ID_HEADER } from '@chagok/contract';
import { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from 'axios';
import { apiErrorOf } from '@/lib/api/apiErrorOf';
import type { Write } from '@/lib/store/write';
import type { Reply } from './rules/verdict';
import type { Transport } from './SyncEngine';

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
  };
}

/** Bound to one session's token, so that no other account can ever send this one's writes. */
export function createTransport(
  http: AxiosInstance,
  token: string,
  photoPart: (id: string) => Promise<Blob | null>,
): Transport {
  async function request(config: AxiosRequestConfig): Promise<unknown> {
    const headers = {
      ...config.headers,
      Authorization: `Bearer ${token}`,
      [VERSION_HEADER]: PROTOCOL_VERSION,
    };
    const { status, data } = await http.request<unknown>({ ...config, headers });
    if (status === 204) return null;
    // A Wi-Fi login page answers anything with 200, and has stored nothing.
    if (typeof data !== 'object') throw new Error('The reply is not from the backend.');
    return data;
  }

  return {
    async send({ id, write }) {
      const [method, url] = routeOf(write);
      const config: AxiosRequestConfig = { method, url, headers: { [WRITE_ID_HEADER]: id } };
      if ('body' in write) config.data = write.body;
      if (write.type === 'uploadPhoto') {
        const photo = await photoPart(write.id);
        if (!photo) return { type: 'photoLost' };
        const form = new FormData();
        form.append('id', write.id);
        form.append('photo', photo);
        Object.assign(config, { data: form, timeout: UPLOAD_TIMEOUT_MS });
      }
      return request(config).then((): Reply => ({ type: 'ok' }), failureOf);
    },

    refresh(cursor) {
      const params = { cursor: cursor ?? undefined };
      return request({ url: '/changes', params, timeout: REFRESH_TIMEOUT_MS })
        .then((data) => ({ changes: changesSchema.nullable().parse(data) }))
        .catch(failureOf);
    },
  };
}
