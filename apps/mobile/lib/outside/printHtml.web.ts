const FRAME_ID = 'printed-page';

/** Prints from a frame of its own, as expo-print would print the app's screen here. */
export async function printHtml(html: string): Promise<void> {
  // The frame stays until the next time, since some browsers print after `print` has returned.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
