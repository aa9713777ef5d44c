/** Runs `operation` with a signal that aborts with `signal` or after `timeoutMs`. */
export async function runWithTimeout<Result>(
  { signal, timeoutMs }: { signal: AbortSignal; timeoutMs: number },
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted) throw new Error('signal was aborted before the operation started');
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const timer = setTimeout(abortOperation, timeoutMs);
  signal.addEventListener('abort', abortOperation);
  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortOperation);
  }
}
