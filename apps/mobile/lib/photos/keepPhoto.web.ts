import type { PhotoSize } from '@chagok/contract';
import type { ImagePickerAsset } from 'expo-image-picker';
import { colors } from '@/constants/theme';
import type { PhotoOutcome } from './keepPhoto';
import { savePhotoCopy, saveWaitingPhoto } from './photoFiles.web';
import { fitted, JPEG_QUALITY } from './photoSizes';

async function jpegOf(image: ImageBitmap, size: PhotoSize): Promise<ArrayBuffer> {
  const { width, height } = fitted(image, size);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no memory left for a canvas.');
  // JPEG would turn transparent pixels black.
  context.fillStyle = colors.panel;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })).arrayBuffer();
}

/** expo-image-manipulator's web side resizes pixel by pixel in JavaScript, freezing the page. */
export async function keepPhoto(id: string, { file }: ImagePickerAsset): Promise<PhotoOutcome> {
  const image = file && (await createImageBitmap(file).catch(() => null));
  if (!image) return 'unreadable';
  try {
    await savePhotoCopy(id, 'thumb', await jpegOf(image, 'thumb'));
    await saveWaitingPhoto(id, await jpegOf(image, 'full'));
    return 'kept';
  } catch {
    return 'noSpace';
  } finally {
    image.close();
  }
}
