import { useEffect, useState } from 'react';

type LoadState<T> = { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; value: T };

/** Calls `load`, which must be memoized, on mount and whenever it changes. */
export function useLoadedValue<T>(load: () => Promise<T>): LoadState<T> & { reload(): void } {
  const [state, setState] = useState<LoadState<T>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ status: 'loaded', value }),
      () => isCurrent && setState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  function reload(): void {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, reload };
}
