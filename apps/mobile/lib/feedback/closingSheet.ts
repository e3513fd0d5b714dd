/** Runs a save from the top sheet, which closes in the same frame that shows the result. */
export async function closingSheet(
  save: (onShown: () => void) => Promise<unknown>,
  onClose: () => void,
): Promise<void> {
  await save(onClose);
}
