/**
 * Keeps a double click's second half from the browser's own controls, such as a date input. Tools
 * that drive the page see that the spot is covered, and wait for it.
 */
export function coverSpot(
  { x, y }: { x: number; y: number },
  { ms, reach }: { ms: number; reach: number },
): void {
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 10000; left: ${x - reach}px; top: ${y - reach}px;
    width: ${reach * 2}px; height: ${reach * 2}px; touch-action: manipulation`;
  // The focus stays where the first tap put it.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  setTimeout(() => cover.remove(), ms);
}
