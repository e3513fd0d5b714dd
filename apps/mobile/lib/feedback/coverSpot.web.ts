const AWAY = 'translate(-9px, -9px)';

// It stays in the page and only its transform changes, which needs no layout or paint.
const cover = document.createElement('div');
cover.style.cssText = `position: fixed; z-index: 10000; left: -1px; top: -1px; width: 2px;
  height: 2px; touch-action: manipulation; will-change: transform; transform: ${AWAY}`;
// The focus stays where the first tap put it.
cover.onmousedown = (event) => event.preventDefault();
document.body.append(cover);

let timer: ReturnType<typeof setTimeout> | undefined;

/**
 * Keeps a double click's second half from the browser's own controls, such as a date input. Tools
 * that drive the page see that the spot is covered, and wait for it.
 */
export function coverSpot(
  { x, y }: { x: number; y: number },
  { ms, reach }: { ms: number; reach: number },
): void {
  cover.style.transform = `translate(${x}px, ${y}px) scale(${reach})`;
  clearTimeout(timer);
  timer = setTimeout(() => (cover.style.transform = AWAY), ms);
}
