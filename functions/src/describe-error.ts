/** Returns the log fields for a caught value. */
export function describeError(error: unknown): { error: string } {
  return { error: error instanceof Error ? (error.stack ?? error.message) : String(error) };
}
