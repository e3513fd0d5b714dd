import type { PhotoSize } from '@chagok/contract';

export interface Dimensions {
  width: number;
  height: number;
}

const LONG_SIDE: Record<PhotoSize, number> = { full: 2048, thumb: 320 };

export const JPEG_QUALITY = 0.8;

/** Shrinks to fit, and never enlarges. */
export function fitted({ width, height }: Dimensions, size: PhotoSize): Dimensions {
  const scale = Math.min(1, LONG_SIDE[size] / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
