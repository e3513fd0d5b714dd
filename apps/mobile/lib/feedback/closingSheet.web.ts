import { afterPaint } from './afterPaint';

/** Taking a dialog apart, and giving the focus back, would hold up the result. It is hidden first. */
export async function closingSheet(
  save: (onShown: () => void) => Promise<unknown>,
  onClose: () => void,
): Promise<void> {
  const dialog = [...document.querySelectorAll<HTMLElement>('[aria-modal]')].at(-1);
  let closed: Promise<void> | undefined;
  await save(() => {
    dialog?.style.setProperty('opacity', '0');
    closed = new Promise<void>(afterPaint).then(onClose);
  });
  await closed;
}
