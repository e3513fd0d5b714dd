import { type ReactNode, useImperativeHandle } from 'react';
import { IMAGE_SIZE } from '@/lib/pages/Page';
import { pageSvg } from '@/lib/pages/pageMarkup';
import type { PageCanvasProps } from './pageCanvasProps';

async function pngOf(src: string): Promise<string> {
  const image = Object.assign(new Image(), { src });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), IMAGE_SIZE);
  // Kept off the GPU, as it is read back at once. `toBlob` would wait for the page to be idle.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  context?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL().replace(/^.*,/, '');
}

/** Fills its parent with the page. */
export function PageCanvas({ page, ref }: PageCanvasProps): ReactNode {
  const src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(pageSvg(page))}`;
  useImperativeHandle(ref, () => ({ toPng: () => pngOf(src) }));
  return <img src={src} alt="" width="100%" height="100%" draggable={false} />;
}
