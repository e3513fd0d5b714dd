import { api } from '@/lib/api/client';
import { endSession, useSession } from './session';

/**
 * Deletes the account on the server and then on this device. False if the server did not confirm.
 * If only its reply was lost, the next request learns of the deletion, as any other device does.
 */
export async function deleteAccount(): Promise<boolean> {
  const token = useSession.getState().session?.token;
  const isDeleted = await api.delete('/me', { timeout: 60_000 }).then(
    ({ status }) => status === 204,
    () => false,
  );
  if (token && isDeleted) await endSession(token, 'deleted');
  return isDeleted;
}
