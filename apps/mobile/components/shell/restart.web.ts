/** A failed script or SQLite worker stays failed until the page is loaded again. */
export function restart(_tryAgain: () => void): void {
  window.location.reload();
}
