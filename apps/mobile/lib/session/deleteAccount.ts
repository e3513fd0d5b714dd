import { api } from '@/lib/api/client';
import { deletionMark } from './deletionMark';
import { endSession, useSession } from './session';

/**
 * Deletes the account on the server and then on this device. False if the server did not confirm.
 * If only its reply was lost, the next request gets a 401, and the mark has the device erased then.
 */
export async function deleteAccount(): Promise<boolean> {
  const { session } = useSession.getState();
  if (!session) return false;
  const { user, token } = session;
  try {
    await deletionMark.write({ user, isConfirmed: false });
    await api.delete('/me', { timeout: 60_000 });
  } catch {
    return false;
  }
  await deletionMark.write({ user, isConfirmed: true }).catch(console.warn);
  await endSession(token, 'deleted');
  return true;
}
