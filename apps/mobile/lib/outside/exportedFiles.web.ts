/** A browser hands each file to the user's downloads, and keeps none. */
export function eraseExportedFiles(): void {}
