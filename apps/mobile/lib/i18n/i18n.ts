import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { areas } from './messages';
import { PARTICLES, withParticle } from './particles';

export const LANGUAGES = ['en', 'ko'] as const;
export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

function messagesIn(language: Language): { translation: object } {
  const entries = Object.entries(areas).map(([area, messages]) => [area, messages[language]]);
  return { translation: Object.fromEntries(entries) as object };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  resources: { en: messagesIn('en'), ko: messagesIn('ko') },
  // Texts go into React text nodes and plain-text exports, never into markup.
  interpolation: { escapeValue: false },
});

for (const particle of Object.keys(PARTICLES) as (keyof typeof PARTICLES)[]) {
  i18n.services.formatter?.add(particle, (word: string) => withParticle(word, particle));
}
