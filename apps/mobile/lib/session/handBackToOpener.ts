/** A phone has no popup. The web side does the work. */
export async function handBackToOpener(): Promise<void> {}
