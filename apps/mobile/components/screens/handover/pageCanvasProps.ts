import type { Ref } from 'react';
import type { Page } from '@/lib/pages/Page';

export interface PageCanvasHandle {
  /** The page as a PNG of `IMAGE_SIZE`, in base64. */
  toPng(): Promise<string>;
}

export interface PageCanvasProps {
  page: Page;
  ref: Ref<PageCanvasHandle>;
}
