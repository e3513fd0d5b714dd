/** Runs every step, also after a failure, and fails at the end if any did. */
export async function runSteps(steps: Record<string, () => Promise<unknown>>): Promise<void> {
  const failed: string[] = [];
  for (const [name, step] of Object.entries(steps)) {
    console.log(`\n== ${name}`);
    try {
      await step();
    } catch (error) {
      console.error(error instanceof Error ? error.message : error);
      failed.push(name);
    }
  }
  if (failed.length > 0) throw new Error(`\nFailed: ${failed.join(', ')}`);
  console.log(`\nPassed: ${Object.keys(steps).join(', ')}`);
}
