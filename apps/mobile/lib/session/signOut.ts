import { api, authHeaders } from '@/lib/api/client';
import { errorCodeOf } from '@/lib/api/apiErrorOf';
import { secrets } from './secrets';
import { endSession, useSession } from './session';

async function tokensToRevoke(): Promise<string[]> {
  return (await secrets.get('tokensToRevoke'))?.split(' ').filter(Boolean) ?? [];
}

/** A sign-out made offline reaches the server the next time that the app starts. */
export async function revokeOldTokens(): Promise<void> {
  for (const token of await tokensToRevoke()) {
    const isRevoked = await api.delete('/auth/session', { headers: authHeaders(token) }).then(
      () => true,
      (error: unknown) => errorCodeOf(error) === 'unauthorized',
    );
    if (!isRevoked) return;
    const rest = (await tokensToRevoke()).filter((other) => other !== token);
    await (rest.length > 0
      ? secrets.set('tokensToRevoke', rest.join(' '))
      : secrets.remove('tokensToRevoke'));
  }
}

/** Never waits for the network. Unsent edits and drafts stay, for this account's next sign-in. */
export async function signOut(): Promise<void> {
  const token = useSession.getState().session?.token;
  if (!token) return;
  await endSession(token, 'signedOut');
  void tokensToRevoke()
    .then((tokens) => secrets.set('tokensToRevoke', [...tokens, token].join(' ')))
    .then(revokeOldTokens)
    .catch(console.warn);
}
