const REQUEST_TIMEOUT_MS = 15_000;

/** Aborts `operation` after `REQUEST_TIMEOUT_MS` without a call to its `resetTimeout` argument. */
export async function runWithTimeout<Result>(
  operation: (signal: AbortSignal, resetTimeout: () => void) => Promise<Result>,
  controller: AbortController = new AbortController(),
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function resetTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  resetTimeout();
  try {
    return await operation(controller.signal, resetTimeout);
  } finally {
    clearTimeout(timer);
  }
}
