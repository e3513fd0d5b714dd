/** Only the web build has a browser's Back button to hold. */
export function useBrowserBack(_isHeld: boolean, _onBack: () => void): void {}
