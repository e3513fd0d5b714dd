import axios, { isAxiosError } from 'axios';
import { endSession, useSession } from '@/lib/session/session';
import { API_URL } from './apiUrl';

const BEARER = 'Bearer ';

export function authHeaders(token = useSession.getState().session?.token): Record<string, string> {
  return token ? { Authorization: BEARER + token } : {};
}

/** The backend, as the signed-in user. Expo's `fetch` cannot send a file by its address. */
export const api = axios.create({ baseURL: API_URL, timeout: 15_000, adapter: 'xhr' });

api.interceptors.request.use((config) => {
  config.headers.set(authHeaders(), false);
  return config;
});

api.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    const sent = String(error.config?.headers.get('Authorization'));
    void endSession(sent.slice(BEARER.length), 'expired');
  }
  throw error;
});
