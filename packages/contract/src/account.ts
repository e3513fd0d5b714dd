import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, textSchema } from './fields';
import { LIMITS } from './limits';

export const userSchema = z.object({
  id: idSchema,
  kakaoId: z.string(),
  nickname: z.string(),
  notificationsOn: z.boolean(),
  createdAt: instantSchema,
});

export const userPatchSchema = userSchema.pick({ notificationsOn: true }).partial();

export const offDayCreateSchema = z.object({
  id: idSchema,
  date: dateSchema,
  label: textSchema(LIMITS.labelLength).default(''),
});

export const offDaySchema = offDayCreateSchema.extend({ source: z.literal('custom') });

export const signInStartSchema = z.object({
  state: z.string().min(1).max(200),
  /** The verifier's SHA-256, in base64url. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  /** An allow-listed app address; the web app's when absent. */
  returnTo: z.string().max(500).optional(),
});

export const signInSchema = z.object({
  code: z.string().min(1).max(500),
  codeVerifier: z.string().min(1).max(200),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

/** The answer of `POST /auth/demo`, which only `chagok --demo` serves: its user and sample plan. */
export const demoSessionSchema = sessionSchema.extend({ planId: idSchema });

/** Where sign-in returns to: this path on the web app, or under the phone app's scheme. */
export const SIGN_IN_RETURN_PATH = 'signed-in';
export const APP_SCHEME = 'chagok';

export type User = z.infer<typeof userSchema>;
export type UserPatch = z.infer<typeof userPatchSchema>;
export type OffDayCreate = z.infer<typeof offDayCreateSchema>;
export type OffDay = z.infer<typeof offDaySchema>;
export type Session = z.infer<typeof sessionSchema>;
