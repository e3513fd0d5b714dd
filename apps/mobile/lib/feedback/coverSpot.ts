/** A phone finds a touch's target before the app could cover it. */
export function coverSpot(
  _spot: { x: number; y: number },
  _extent: { ms: number; reach: number },
): void {}
