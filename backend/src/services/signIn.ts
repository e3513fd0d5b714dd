import { instant, MINUTE } from '../clock';
import type { SignInRow } from '../database/tables';
import { KakaoError, type KakaoProfile } from '../kakao/kakaoClient';
import { Refusal } from '../Refusal';
import { randomToken, sha256 } from '../secrets';
import type { Context } from './Context';

// Kakao redirects only to registered web addresses, and any app can claim a URL scheme. So its
// code stays here, and the app gets a one-time code that is useless without the app's verifier.

const AT_KAKAO_MS = 30 * MINUTE;
const CODE_MS = 10 * MINUTE;

export type SignInStart = Pick<
  SignInRow,
  'appState' | 'codeChallenge' | 'redirectUri' | 'returnTo'
>;

export interface KakaoAnswer {
  code?: string;
  error?: string;
  state?: string;
}

/** Gives the address of Kakao's sign-in page. */
export async function startSignIn(
  { db, kakao, clock }: Context,
  start: SignInStart,
): Promise<string> {
  const state = randomToken();
  await db
    .insertInto('signIns')
    .values({ ...start, secretHash: sha256(state), expiresAt: instant(clock, AT_KAKAO_MS) })
    .execute();
  return kakao.authorizeUrl(start.redirectUri, state);
}

/** Removes the sign-in as it reads it, so that each secret works once. */
function take(
  { db }: Context,
  secret: string,
  isBackFromKakao: boolean,
): Promise<SignInRow | undefined> {
  return db
    .deleteFrom('signIns')
    .where('secretHash', '=', sha256(secret))
    .where('kakaoCode', isBackFromKakao ? 'is not' : 'is', null)
    .returningAll()
    .executeTakeFirst();
}

/** Takes Kakao's answer, and gives the app address to go on to. */
export async function returnFromKakao(
  context: Context,
  answer: KakaoAnswer,
  defaultReturnTo: string,
): Promise<string> {
  const { db, clock } = context;
  const error = answer.error === 'access_denied' ? 'access_denied' : 'failed';
  const signIn = answer.state ? await take(context, answer.state, false) : undefined;
  if (!signIn) return `${defaultReturnTo}?${new URLSearchParams({ error })}`;

  const { returnTo, appState: state } = signIn;
  if (answer.error || !answer.code || signIn.expiresAt <= instant(clock)) {
    return `${returnTo}?${new URLSearchParams({ error, state })}`;
  }
  const code = randomToken();
  const expiresAt = instant(clock, CODE_MS);
  await db
    .insertInto('signIns')
    .values({ ...signIn, secretHash: sha256(code), kakaoCode: answer.code, expiresAt })
    .execute();
  return `${returnTo}?${new URLSearchParams({ code, state })}`;
}

/** Redeems the one-time code for the Kakao user who signed in. */
export async function finishSignIn(
  context: Context,
  code: string,
  codeVerifier: string,
): Promise<KakaoProfile> {
  const signIn = await take(context, code, true);
  if (!signIn?.kakaoCode || signIn.expiresAt <= instant(context.clock)) {
    throw new Refusal('sign_in_failed', 'The code is unknown, used or expired.', 'code');
  }
  if (sha256(codeVerifier) !== signIn.codeChallenge) {
    throw new Refusal('sign_in_failed', 'The verifier does not match.', 'codeVerifier');
  }
  try {
    return await context.kakao.identify(signIn.kakaoCode, signIn.redirectUri);
  } catch (err) {
    context.log.warn({ err }, 'the exchange with Kakao failed');
    throw err instanceof KakaoError && err.status < 500
      ? new Refusal('sign_in_failed', 'Kakao refused the sign-in.')
      : new Refusal('unavailable', 'Kakao could not be reached.');
  }
}
