import { useSyncExternalStore } from 'react';
import { type Format, formatFor } from './format';
import { i18n } from './i18n';

function subscribe(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export function currentFormat(): Format {
  return formatFor(i18n.language);
}

/** Dates, amounts, names and `t` in the present language. */
export function useFormat(): Format {
  return useSyncExternalStore(subscribe, currentFormat);
}
