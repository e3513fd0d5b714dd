import type { User } from '@chagok/contract';
import { api } from '@/lib/api/client';
import { deletionMark } from './deletionMark';
import { endSession, type SessionEnd, useSession } from './session';

async function askServer(user: User): Promise<SessionEnd> {
  const wasAskedBefore = (await deletionMark.read())?.user.id === user.id;
  await deletionMark.write({ user, isConfirmed: false });
  const { status } = await api.delete('/me', {
    timeout: 60_000,
    validateStatus: (code) => code === 204 || code === 401,
  });
  if (status === 204 || wasAskedBefore) return 'deleted';
  // The session had ended already, and the account is still there.
  await deletionMark.clear();
  return 'expired';
}

/**
 * Deletes the account on the server and then on this device. False if the server did not confirm.
 * If only its reply was lost, the next request gets a 401, and the mark has the device erased then.
 */
export async function deleteAccount(): Promise<boolean> {
  const { session } = useSession.getState();
  const end = session && (await askServer(session.user).catch(() => null));
  if (!session || !end) return false;
  const isDeleted = end === 'deleted';
  if (isDeleted)
    await deletionMark.write({ user: session.user, isConfirmed: true }).catch(console.warn);
  await endSession(session.token, end);
  return isDeleted;
}
