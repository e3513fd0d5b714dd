import { PROTOCOL_VERSION, VERSION_HEADER } from '@chagok/contract';
import axios from 'axios';
import { API_URL } from './apiUrl';

export function authHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** The backend. The session signs its requests. Expo's `fetch` cannot send a file by its address. */
export const api = axios.create({
  baseURL: API_URL,
  timeout: 15_000,
  adapter: 'xhr',
  headers: { [VERSION_HEADER]: PROTOCOL_VERSION },
});
