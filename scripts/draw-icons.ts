import path from 'node:path';
import sharp from 'sharp';
import { APP_DIR } from './lib/paths';

const SLATE = '#334155';
const WHITE = '#FFFFFF';

/** Three bars on a 100-unit square, stacked and staggered like a schedule. The last is to come. */
const BARS = [
  { x: 0, y: 8, width: 58, opacity: 1 },
  { x: 21, y: 39, width: 58, opacity: 1 },
  { x: 42, y: 70, width: 58, opacity: 0.6 },
];

interface Picture {
  size: number;
  /** The share of the picture's width that the bars take. */
  scale: number;
  ink: string;
  ground?: { fill: string; radius: number };
}

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, scale: 0.6, ink: WHITE, ground: { fill: SLATE, radius: 0 } },
  favicon: { size: 96, scale: 0.66, ink: WHITE, ground: { fill: SLATE, radius: 22 } },
  // Android crops these two to a circle.
  'adaptive-icon': { size: 1024, scale: 0.42, ink: WHITE },
  splash: { size: 640, scale: 0.6, ink: SLATE },
  'notification-icon': { size: 96, scale: 0.84, ink: WHITE },
};

function svgOf({ size, scale, ink, ground }: Picture): string {
  const margin = 50 * (1 - scale);
  const bars = BARS.map(
    ({ x, y, width, opacity }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="22" rx="6" opacity="${opacity}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${ground ? `<rect width="100" height="100" rx="${ground.radius}" fill="${ground.fill}"/>` : ''}
    <g fill="${ink}" transform="translate(${margin} ${margin}) scale(${scale})">${bars.join('')}</g>
  </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(svgOf(picture)))
    .png({ compressionLevel: 9 })
    .toFile(path.join(APP_DIR, 'assets', `${name}.png`));
}
