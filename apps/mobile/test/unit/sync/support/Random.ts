import { hash } from 'node:crypto';

/** The same seed gives the same numbers and ids. */
export class Random {
  private count = 0;

  constructor(private readonly seed: number) {}

  private hex() {
    return hash('md5', `${this.seed}:${this.count++}`);
  }

  below(limit: number) {
    return parseInt(this.hex().slice(0, 8), 16) % limit;
  }

  oneOf<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? items[this.below(items.length)] : undefined;
  }

  /** Mostly the first, so that devices often edit the same thing. */
  favourite<Item>(items: readonly Item[]): Item | undefined {
    return this.below(2) ? items[0] : this.oneOf(items);
  }

  weighted<Name extends string>(weights: Record<Name, number>) {
    const entries = Object.entries<number>(weights);
    let left = this.below(entries.reduce((sum, [, weight]) => sum + weight, 0));
    return entries.find(([, weight]) => (left -= weight) < 0)![0] as Name;
  }

  id = () => this.hex().replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}
