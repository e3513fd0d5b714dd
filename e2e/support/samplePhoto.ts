import sharp from 'sharp';

/** A JPEG of a cracked tile wall. Each variant has another tint. */
export function samplePhoto(variant = 0, { width = 1200, height = 900 } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 120 90" preserveAspectRatio="none">
    <rect width="120" height="90" fill="hsl(${(35 + variant * 67) % 360}, 20%, 80%)"/>
    <path d="M0 30H120M0 60H120M30 0V90M60 0V90M90 0V90" stroke="#f5f5f4" stroke-width="1"/>
    <path d="M38 12l9 15-4 9 14 11 3 13 13 8 5 13" fill="none" stroke="#44403c" stroke-width="0.8"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
