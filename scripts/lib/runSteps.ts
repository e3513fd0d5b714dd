type Steps = Record<string, () => Promise<unknown>>;

async function passes(name: string, step: Steps[string]): Promise<boolean> {
  const started = performance.now();
  const failure = await step().then(
    () => null,
    (error: unknown) => (error instanceof Error ? error.message : String(error)),
  );
  if (failure !== null) console.error(failure);
  const seconds = Math.round((performance.now() - started) / 1000);
  console.log(`== ${name} ${failure === null ? 'passed' : 'FAILED'} in ${seconds} s`);
  return failure === null;
}

/**
 * Runs every step, also after a failure, and fails at the end if any did. The groups run side by
 * side, and the steps of one group in turn.
 */
export async function runSteps(...groups: Steps[]): Promise<void> {
  const failed: string[] = [];
  await Promise.all(
    groups.map(async (steps) => {
      for (const [name, step] of Object.entries(steps)) {
        if (!(await passes(name, step))) failed.push(name);
      }
    }),
  );
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(', ')}`);
}
