/** A phone has no document. The web side does the work. */
export function labelDocument(_language: string, _title: string): void {}
