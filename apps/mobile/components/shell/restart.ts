/** On a phone, trying again is enough. */
export function restart(tryAgain: () => void): void {
  tryAgain();
}
