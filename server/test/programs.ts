/**
 * Whether a suite that needs an outside program can run. Without the program it is skipped by
 * name; in CI that is a failure.
 */
export function canRun(suite: string, isPresent: boolean, install: string) {
  if (isPresent) return true;
  const message = `${suite} cannot run. Install what it needs: ${install}`;
  if (process.env.CI === 'true') throw new Error(message);
  console.warn(`Skipped: ${message}`);
  return false;
}
