export type Parsed<Cause extends string, Value = number> = { value: Value } | { error: Cause };

/** Longer text is refused before any pattern is tried on it. */
export const LONGEST_INPUT = 120;

/** Folds full-width digits, ㎡ and ￦ to plain forms, and drops invisible marks from pasted text. */
export function plain(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .trim()
    .toLowerCase();
}

// Shifting the exponent in text keeps 1.1억 exact, where 1.1 * 1e8 is not.
export function shifted(digits: string, exponent: number): number {
  return Number(`${digits.replaceAll(',', '')}e${exponent}`);
}
