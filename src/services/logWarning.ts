/** Records a failure that the app recovers from and that the user cannot act on. */
export function logWarning(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed`, error);
}
