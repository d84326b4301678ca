/** A problem that the developer can correct. The launcher prints its message without a stack trace. */
export class StartupError extends Error {}

export function reportFailure(error: unknown): void {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
}
