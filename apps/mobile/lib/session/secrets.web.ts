import type { SecretStore } from './SecretStore';

/** Browsers have no keychain. The backend's content policy keeps foreign scripts off the page. */
export const secrets: SecretStore = {
  prepare: async (onChange) => window.addEventListener('storage', ({ key }) => onChange(key)),
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};
