import { colors } from '@/constants/theme';

/** A4 at 96 dots an inch. */
export const PAGE = { width: 794, height: 1123, margin: 44 } as const;

export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

/** A shared image has twice the dots, so that it can be zoomed in a chat. */
export const IMAGE_SIZE = { width: PAGE.width * 2, height: PAGE.height * 2 } as const;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Paint {
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface Type {
  fontSize: number;
  fontWeight?: '400' | '700';
  fill?: string;
  textAnchor?: 'start' | 'middle' | 'end';
}

/** An SVG element. The screen, the image and the printed sheet all show the same list of them. */
export type Shape =
  | { tag: 'rect'; props: Box & Paint & { rx?: number } }
  | { tag: 'path'; props: Paint & { d: string } }
  | { tag: 'text'; props: Type & { x: number; y: number }; text: string };

export interface Page {
  title: string;
  shapes: Shape[];
}

export function pageOf(title: string, shapes: Shape[]): Page {
  const paper = rect({ x: 0, y: 0, width: PAGE.width, height: PAGE.height }, colors.panel);
  return { title, shapes: [paper, ...shapes] };
}

export function rect(box: Box, fill: string, more?: Partial<Paint> & { rx?: number }): Shape {
  return { tag: 'rect', props: { ...box, fill, ...more } };
}

/** A line across the page, between its margins. */
export function rule(y: number, fill: string = colors.line, height = 1): Shape {
  return rect({ x: PAGE.margin, y, width: CONTENT_WIDTH, height }, fill);
}

const LINE_HEIGHT = 1.35;
const BASELINE_BELOW_MIDDLE = 0.36;

export function heightOf(lineCount: number, fontSize: number): number {
  return lineCount * fontSize * LINE_HEIGHT;
}

/** Lines of text, with their middle at `middle`. */
export function lines(texts: readonly string[], x: number, middle: number, type: Type): Shape[] {
  const { fontSize } = type;
  return texts.map((text, index) => {
    const offset = heightOf(index - (texts.length - 1) / 2, fontSize);
    const y = middle + offset + fontSize * BASELINE_BELOW_MIDDLE;
    return { tag: 'text', props: { fill: colors.text, ...type, x, y }, text };
  });
}

const HATCH_PITCH = 7;

/** The diagonal lines that mean a wait, kept inside the box. */
export function hatch({ x, y, width, height }: Box, stroke: string): Shape {
  const strokes: string[] = [];
  for (let along = HATCH_PITCH; along < width + height; along += HATCH_PITCH) {
    const right = Math.min(along, width);
    const low = Math.min(along, height);
    strokes.push(`M${x + right} ${y + along - right}L${x + along - low} ${y + low}`);
  }
  return { tag: 'path', props: { d: strokes.join(''), fill: 'none', stroke } };
}
