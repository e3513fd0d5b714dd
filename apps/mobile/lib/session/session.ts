import { ACCOUNT_HEADER, type Session, sessionSchema } from '@chagok/contract';
import { isAxiosError } from 'axios';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { errorCodeOf } from '@/lib/api/apiErrorOf';
import { api, authHeaders } from '@/lib/api/client';
import { secrets } from './secrets';

/** `expired` is any 401 that does not say that the account was deleted. */
export type SessionEnd = 'signedOut' | 'expired' | 'deleted';

interface SessionState {
  session: Session | null;
  /** Why the last session ended. */
  end?: SessionEnd;
  /** A screen to open once the account has arrived. */
  landing?: `/${string}`;
}

export const useSession = create<SessionState>(() => ({ session: null }));

const inTurn = pLimit(1);
let cleanUp: ((session: Session, end: SessionEnd) => Promise<void>) | undefined;

/** The signed-in part of the app is loaded later than this, and says here how it closes. */
export function onSessionEnd(handler: typeof cleanUp): void {
  cleanUp = handler;
}

async function adoptStoredSession(): Promise<void> {
  const stored = sessionSchema.safeParse(JSON.parse((await secrets.get('session')) ?? 'null'));
  useSession.setState({ session: stored.data ?? null });
}

export async function restoreSession(): Promise<void> {
  await secrets.prepare((name) => {
    if (name === 'session') void adoptStoredSession();
  });
  await adoptStoredSession();
}

export function startSession(session: Session, landing?: SessionState['landing']): Promise<void> {
  return inTurn(async () => {
    await secrets.set('session', JSON.stringify(session));
    useSession.setState({ session, landing, end: undefined });
  });
}

/** Does nothing if that token's session is over already, as when a late 401 arrives. */
export function endSession(token: string, end: SessionEnd): Promise<void> {
  return inTurn(async () => {
    const { session } = useSession.getState();
    if (session?.token !== token) return;
    useSession.setState({ session: null, end, landing: undefined });
    // The token goes last, so that an app killed meanwhile comes back here and finishes.
    await cleanUp?.(session, end).catch(console.warn);
    await secrets.remove('session').catch(console.warn);
  });
}

api.interceptors.request.use((config) => {
  const { session } = useSession.getState();
  if (session)
    config.headers.set({ ...authHeaders(session.token), [ACCOUNT_HEADER]: session.user.id }, false);
  return config;
});

api.interceptors.response.use(undefined, (error: unknown) => {
  if (isAxiosError(error) && error.response?.status === 401) {
    const [, token = ''] = String(error.config?.headers.get('Authorization')).split(' ');
    void endSession(token, errorCodeOf(error) === 'account_deleted' ? 'deleted' : 'expired');
  }
  throw error;
});
