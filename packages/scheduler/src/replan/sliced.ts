/** Work that pauses often, so that a screen can draw in between. Pauses never change its result. */
export type Sliced<Result> = Generator<void, Result, void>;

export function runToEnd<Result>(work: Sliced<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}
