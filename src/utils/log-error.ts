/** Writes a failure from which the app has recovered to the device log. */
export function logError(error: unknown): void {
  console.warn(error);
}
