import type { ReactNode } from 'react';

const NO_WRAP = { whiteSpace: 'nowrap' } as const;

/** By style, so that searching the page and copying from it meet plain text. */
export function unbroken(words: string, key: number): ReactNode {
  return (
    <span key={key} style={NO_WRAP}>
      {words}
    </span>
  );
}
