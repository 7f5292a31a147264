/** A failure that the operator fixes in the environment. Entry points print its message without a stack. */
export class StartupError extends Error {}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
