/** An expected failure whose message comes from the string table and is shown as it is. */
export class UserError extends Error {
  override name = "UserError";
}

export function getErrorMessage(cause: unknown): string {
  return cause instanceof Error ? cause.message : String(cause);
}
