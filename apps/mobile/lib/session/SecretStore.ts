export const SECRET_NAMES = ['session', 'signInAttempt', 'tokensToRevoke'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

export interface SecretStore {
  /** Call once, before the rest. `onChange` is told when another tab has changed a secret. */
  prepare(onChange: (name: string | null) => void): Promise<void>;
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
