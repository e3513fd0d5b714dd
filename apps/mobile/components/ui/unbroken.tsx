import type { ReactNode } from 'react';

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Words that stay on one line. */
export function unbroken(words: string, _key: number): ReactNode {
  return words.replaceAll(' ', NO_BREAK_SPACE).replace('(', `${WORD_JOINER}(`);
}
