/** A problem in the developer's environment. Its message says what to change. */
export class SetupError extends Error {}

/** Prints a `SetupError` without its stack trace, and any other error with it. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exit(1);
}
