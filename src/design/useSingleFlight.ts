import { useRef, useState } from 'react';

interface SingleFlight {
  isRunning: boolean;
  /** Runs `action`, unless an earlier one has not settled. */
  run(action: () => Promise<void>): void;
}

/** Makes rapid taps start one action. */
export function useSingleFlight(onError: () => void): SingleFlight {
  // State alone would let two taps of the same frame through.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function run(action: () => Promise<void>): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action()
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { isRunning, run };
}
