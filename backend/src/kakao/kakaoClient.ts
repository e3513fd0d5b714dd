import { LIMITS } from '@chagok/contract';
import { z } from 'zod';

export interface KakaoSettings {
  clientId: string;
  clientSecret?: string;
  adminKey?: string;
  appId?: string;
  authUrl: string;
  apiUrl: string;
}

export interface KakaoProfile {
  kakaoId: string;
  nickname: string | undefined;
}

export interface KakaoClient {
  authorizeUrl(redirectUri: string, state: string): string;
  /** Exchanges a code for the user's profile. Kakao's tokens are used once and dropped. */
  identify(code: string, redirectUri: string): Promise<KakaoProfile>;
  unlink(kakaoId: string): Promise<void>;
}

export interface KakaoRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
}

export type KakaoTransport = (url: string, request: KakaoRequest) => Promise<Response>;

/** Kakao's own refusal. `code` is its `KOE…` text or its negative number. */
export class KakaoError extends Error {
  constructor(
    readonly status: number,
    readonly code: string | undefined,
  ) {
    super(`Kakao answered ${status} ${code ?? ''}`.trim());
  }
}

const TIMEOUT_MS = 8_000;
const ALREADY_UNLINKED = '-101';
const FORM = { 'content-type': 'application/x-www-form-urlencoded;charset=utf-8' };
const STRING_OR_NUMBER = /"(?:[^"\\]|\\.)*"|(-?\d[\d.eE+-]*)/g;

const failureSchema = z.object({ error_code: z.string(), code: z.string() }).partial();
const tokenSchema = z.object({ access_token: z.string() });
const profileSchema = z.object({
  id: z.string().regex(/^-?\d+$/),
  kakao_account: z
    .object({ profile: z.object({ nickname: z.string().nullish() }).nullish() })
    .nullish(),
});

/** Reads numbers as text, because JSON.parse rounds Kakao's 64-bit ids. */
function parseKeepingDigits(json: string): unknown {
  return JSON.parse(json.replace(STRING_OR_NUMBER, (all, digits) => (digits ? `"${all}"` : all)));
}

function storableNickname(nickname: string | null | undefined): string | undefined {
  const printable = nickname?.replace(/[\p{Cc}\p{Cs}]/gu, '').trim() ?? '';
  return [...printable].slice(0, LIMITS.labelLength).join('') || undefined;
}

const overNetwork: KakaoTransport = (url, request) =>
  fetch(url, { ...request, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });

export function kakaoClient(settings: KakaoSettings, send = overNetwork): KakaoClient {
  const { clientId, clientSecret, adminKey, authUrl, apiUrl } = settings;

  async function call(url: string, request: KakaoRequest): Promise<unknown> {
    const response = await send(url, request);
    const text = await response.text();
    if (response.ok) return parseKeepingDigits(text);
    // A gateway in front of Kakao answers outages with a page, not JSON.
    const failure = text.startsWith('{') ? failureSchema.parse(parseKeepingDigits(text)) : {};
    throw new KakaoError(response.status, failure.error_code ?? failure.code);
  }

  return {
    authorizeUrl(redirectUri, state) {
      const query = new URLSearchParams({
        client_id: clientId,
        redirect_uri: redirectUri,
        response_type: 'code',
        state,
        // Kakao's browser session outlives our sign-out, and would pick the last account silently.
        prompt: 'login',
      });
      return `${authUrl}/oauth/authorize?${query}`;
    },

    async identify(code, redirectUri) {
      const form = new URLSearchParams({
        grant_type: 'authorization_code',
        client_id: clientId,
        redirect_uri: redirectUri,
        code,
        ...(clientSecret && { client_secret: clientSecret }),
      });
      const token = tokenSchema.parse(
        await call(`${authUrl}/oauth/token`, { method: 'POST', headers: FORM, body: `${form}` }),
      );
      const headers = { authorization: `Bearer ${token.access_token}` };
      const me = profileSchema.parse(
        await call(`${apiUrl}/v2/user/me`, { method: 'GET', headers }),
      );
      return { kakaoId: me.id, nickname: storableNickname(me.kakao_account?.profile?.nickname) };
    },

    async unlink(kakaoId) {
      if (!adminKey) throw new Error('KAKAO_ADMIN_KEY is not set');
      try {
        await call(`${apiUrl}/v1/user/unlink`, {
          method: 'POST',
          headers: { ...FORM, authorization: `KakaoAK ${adminKey}` },
          body: `${new URLSearchParams({ target_id_type: 'user_id', target_id: kakaoId })}`,
        });
      } catch (error) {
        if (!(error instanceof KakaoError && error.code === ALREADY_UNLINKED)) throw error;
      }
    },
  };
}
