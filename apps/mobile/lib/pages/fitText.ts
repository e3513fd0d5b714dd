import { heightOf, lines, type Shape, type Type } from './Page';

// SVG cannot wrap or measure text, so widths are estimated, on the wide side, for bold system fonts.
const EMS: readonly (readonly [RegExp, number])[] = [
  [/[\s.,:;'!|()ijlI·]/, 0.32],
  [/[ftr/-]/, 0.43],
  [/[mwMW@%]/, 0.98],
  [/[A-Z&]/, 0.74],
  [/[!-~–]/, 0.62],
  [/[가-힣]/, 1],
];
const OTHER_EMS = 1.3;

export function textWidth(text: string, fontSize: number): number {
  const ems = [...text].map((mark) => EMS.find(([marks]) => marks.test(mark))?.[1] ?? OTHER_EMS);
  return ems.reduce((sum, width) => sum + width, 0) * fontSize;
}

/** Breaks at spaces, and inside a word only if it is wider than a line. */
export function wrapText(text: string, width: number, fontSize: number): string[] {
  const fits = (line: string): boolean => textWidth(line, fontSize) <= width;
  const wrapped: string[] = [];
  const add = (piece: string, joint: string): void => {
    const joined = `${wrapped.at(-1)}${joint}${piece}`;
    if (wrapped.length > 0 && fits(joined)) wrapped[wrapped.length - 1] = joined;
    else wrapped.push(piece);
  };
  // Control characters count as spaces, since XML cannot hold them.
  for (const word of text.match(/[^\0- \ufffe\uffff]+/g) ?? []) {
    if (fits(word)) add(word, ' ');
    else [...word].forEach((mark, index) => add(mark, index === 0 ? ' ' : ''));
  }
  return wrapped;
}

export const SMALLEST_TYPE = 10;

export interface Room {
  width: number;
  height: number;
}

function linesIn(height: number, fontSize: number): number {
  return Math.max(1, Math.floor(height / heightOf(1, fontSize)));
}

export function fitsIn(text: string, { width, height }: Room, fontSize: number): boolean {
  const wrapped = wrapText(text, width, fontSize);
  const hasWholeWords = text.split(' ').every((word) => textWidth(word, fontSize) <= width);
  return hasWholeWords && wrapped.length <= linesIn(height, fontSize);
}

/** The text in the largest type up to `type`'s that fits. Past the smallest, it ends in `…`. */
export function fitted(text: string, x: number, middle: number, room: Room, type: Type): Shape[] {
  const smallest = Math.max(SMALLEST_TYPE, Math.round(type.fontSize * 0.55));
  let { fontSize } = type;
  while (fontSize > smallest && !fitsIn(text, room, fontSize)) fontSize -= 1;

  const wrapped = wrapText(text, room.width, fontSize);
  const shown = wrapped.slice(0, linesIn(room.height, fontSize));
  if (shown.length < wrapped.length) {
    const marks = [...(shown.pop() ?? '')];
    while (marks.length > 1 && textWidth(`${marks.join('')}…`, fontSize) > room.width) marks.pop();
    shown.push(`${marks.join('')}…`);
  }
  return lines(shown, x, middle, { ...type, fontSize });
}
