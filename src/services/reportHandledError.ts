/** Logs an error that the app has handled. It goes to the device's console and nowhere else. */
export function reportHandledError(operation: string, error: unknown): void {
  console.error(`${operation} failed:`, error);
}
