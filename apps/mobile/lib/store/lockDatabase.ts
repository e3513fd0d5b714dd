export const LOCKING_MODE = 'NORMAL';

/** A phone runs one copy of the app. The web side does the work. */
export async function lockDatabase(_onWaiting: () => void): Promise<void> {}
