/** The nearest-rank percentile, or 0 of no values. */
export function percentile(values: number[], rank: number): number {
  const sorted = values.toSorted((first, second) => first - second);
  return sorted[Math.ceil((rank / 100) * sorted.length) - 1] ?? 0;
}
