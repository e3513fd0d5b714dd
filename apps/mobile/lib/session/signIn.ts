import { demoSessionSchema, sessionSchema, SIGN_IN_RETURN_PATH } from '@chagok/contract';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL, parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { api } from '@/lib/api/client';
import { i18n } from '@/lib/i18n/i18n';
import { secrets } from './secrets';
import { startSession, useSession } from './session';

export interface SignInAttempt {
  state: string;
  verifier: string;
  challenge: string;
}

export const useSignIn = create(() => ({ isBusy: false, hasFailed: false }));

// Android delivers the return address twice: to the open session, and to the router.
const inTurn = pLimit(1);

/** Made ahead of the tap, because a browser lets only the tap itself open a window. */
export async function newAttempt(): Promise<SignInAttempt> {
  const verifier = randomUUID() + randomUUID();
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const challenge = digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  return { state: randomUUID(), verifier, challenge };
}

async function showingProgress(work: () => Promise<void>): Promise<void> {
  useSignIn.setState({ isBusy: true });
  await work().catch(() => useSignIn.setState({ hasFailed: true }));
  useSignIn.setState({ isBusy: false });
}

async function exchangeCode({ code, state, error }: Record<string, unknown>): Promise<void> {
  // The router also passes by here with nothing, when a session ends beneath a reloaded page.
  if (useSession.getState().session || error === 'access_denied' || !(code ?? error)) return;
  const [sentState, codeVerifier] = (await secrets.get('signInAttempt'))?.split(' ') ?? [];
  if (!code || !sentState || state !== sentState) throw new Error('Sign-in was refused.');
  await secrets.remove('signInAttempt');
  const { data } = await api.post<unknown>('/auth/kakao', { code, codeVerifier });
  await startSession(sessionSchema.parse(data));
}

/** Takes the query of the return address. The app may have been killed since the attempt began. */
export function finishSignIn(query: Record<string, unknown>): Promise<void> {
  return inTurn(() => showingProgress(() => exchangeCode(query)));
}

/** Closing the browser and Kakao's own Cancel both end quietly. */
export function signIn({ state, verifier, challenge }: SignInAttempt): Promise<void> {
  useSignIn.setState({ hasFailed: false });
  return showingProgress(async () => {
    const returnTo = createURL(SIGN_IN_RETURN_PATH);
    const params = { state, codeChallenge: challenge, returnTo };
    const [, result] = await Promise.all([
      inTurn(() => secrets.set('signInAttempt', `${state} ${verifier}`)),
      openAuthSessionAsync(api.getUri({ url: '/auth/kakao/start', params }), returnTo),
    ]);
    if (result.type === 'success') await finishSignIn(parse(result.url).queryParams ?? {});
  });
}

/** Only `chagok --demo` answers this. */
export async function signInToDemo(): Promise<void> {
  const { planId, ...session } = demoSessionSchema.parse(
    (await api.post<unknown>('/auth/demo', {}, { headers: { 'accept-language': i18n.language } }))
      .data,
  );
  await startSession(session, `/plan/${planId}/schedule`);
}
