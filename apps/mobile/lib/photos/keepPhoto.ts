import type { PhotoSize } from '@chagok/contract';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { copyFile, waitingFile } from './photoFiles';
import { fitted, JPEG_QUALITY } from './photoSizes';

export type PhotoOutcome = 'kept' | 'unreadable' | 'noSpace';

/** A phone cannot put white behind a picture, and its JPEG would turn the clear parts black. */
function formatFor(uri: string): SaveFormat {
  return /\.(jpe?g|hei[cf])$/i.test(uri) ? SaveFormat.JPEG : SaveFormat.WEBP;
}

async function saved(image: ImageRef, format: SaveFormat): Promise<File> {
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  image.release();
  return new File(uri);
}

async function resized(uri: string): Promise<Record<PhotoSize, ImageRef>> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker's own width and height may be from before the photo was turned upright.
    const original = await context.renderAsync();
    const sizes = { full: fitted(original, 'full'), thumb: fitted(original, 'thumb') };
    original.release();
    const full = await context.resize(sizes.full).renderAsync();
    return { full, thumb: await context.resize(sizes.thumb).renderAsync() };
  } finally {
    context.release();
  }
}

/** Keeps a picked photo small, upright and without EXIF. */
export async function keepPhoto(id: string, { uri }: ImagePickerAsset): Promise<PhotoOutcome> {
  const images = await resized(uri).catch(() => null);
  if (!images) return 'unreadable';
  try {
    await (await saved(images.thumb, formatFor(uri))).move(copyFile(id, 'thumb'));
    await (await saved(images.full, formatFor(uri))).move(waitingFile(id));
    return 'kept';
  } catch {
    return 'noSpace';
  }
}
