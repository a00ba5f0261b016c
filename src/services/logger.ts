/** Writes a handled failure to the device log. */
export function logFailure(context: string, cause: unknown): void {
  console.warn(`[Wallvane] ${context}`, cause);
}
