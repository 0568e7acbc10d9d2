/** Settles as `operation` does, or rejects with `createError()` as soon as `signal` aborts. */
export function rejectOnAbort<T>(
  operation: Promise<T>,
  signal: AbortSignal | undefined,
  createError: () => Error,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createError());
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    operation.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
