import { type ReactNode, useImperativeHandle } from 'react';
import { IMAGE_SIZE } from '@/lib/pages/Page';
import { pageSvg } from '@/lib/pages/pageMarkup';
import type { PageCanvasProps } from './pageCanvasProps';

async function pngOf(src: string): Promise<Uint8Array<ArrayBuffer>> {
  const image = Object.assign(new Image(), { src });
  await image.decode();
  const canvas = new OffscreenCanvas(IMAGE_SIZE.width, IMAGE_SIZE.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}

/** Fills its parent with the page. */
export function PageCanvas({ page, ref }: PageCanvasProps): ReactNode {
  const src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(pageSvg(page))}`;
  useImperativeHandle(ref, () => ({ toPng: () => pngOf(src) }));
  return <img src={src} alt="" width="100%" height="100%" draggable={false} />;
}
