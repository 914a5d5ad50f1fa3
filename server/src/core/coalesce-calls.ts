/**
 * Runs `load` once at a time for each key. Calls that arrive during a run share the next one, so no
 * caller gets a result that predates its call.
 */
export function coalesceCalls<Result>(load: (key: string) => Promise<Result>) {
  const runs = new Map<string, Promise<Result>>();
  return async (key: string): Promise<Result> => {
    await Promise.allSettled([runs.get(key)]);
    const run = runs.get(key) ?? load(key).finally(() => runs.delete(key));
    runs.set(key, run);
    return run;
  };
}
