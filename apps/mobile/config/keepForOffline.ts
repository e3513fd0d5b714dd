/** A phone has the whole app installed already. The web side does the work. */
export function keepForOffline(): void {}
