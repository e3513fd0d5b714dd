import { LIMITS, type PhotoSize } from '@chagok/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../Refusal';

const LONGEST_SIDE = { full: 2560, thumb: 480 } satisfies Record<PhotoSize, number>;

// libvips would also run its SVG, PDF and TIFF readers on what a user sends.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}`),
});
sharp.cache(false);

// An interlaced photo at the pixel limit is decoded whole, into hundreds of megabytes.
const oneAtATime = pLimit(1);

function scaled(input: string | Buffer, size: PhotoSize): Promise<Buffer> {
  const side = LONGEST_SIDE[size];
  // Many phones write JPEGs that decode well with warnings, so only errors are refused.
  return sharp(input, { limitInputPixels: LIMITS.photoPixels, failOn: 'error' })
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

function notAnImage(message: string): never {
  throw new Refusal('not_an_image', message, 'photo');
}

/** Re-encodes an upload as upright JPEGs that hold pixels only: no EXIF, no position. */
export async function renderPhoto(file: string): Promise<Record<PhotoSize, Buffer>> {
  const { width, height } = await sharp(file, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => notAnImage('A photo must be a JPEG, PNG or WebP image. Convert HEIC first.'));
  // Scaling holds many whole rows at once, so a thin strip can take gigabytes.
  const { photoPixels, photoSidePixels } = LIMITS;
  if (width * height > photoPixels || Math.max(width, height) > photoSidePixels) {
    const message = `A photo may have at most ${photoPixels / 1e6} megapixels, and ${photoSidePixels} pixels a side.`;
    throw new Refusal('photo_too_large', message, 'photo');
  }
  return oneAtATime(async () => {
    const full = await scaled(file, 'full').catch(() =>
      notAnImage('The photo is damaged or incomplete.'),
    );
    return { full, thumb: await scaled(full, 'thumb') };
  });
}
