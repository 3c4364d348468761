import { useRef } from 'react';

/** Ignores calls while one is running: more taps can land before a button has redrawn as busy. */
export function useOneAtATime(action) {
  const isRunning = useRef(false);
  return async (...details) => {
    if (isRunning.current) return;
    isRunning.current = true;
    try {
      await action(...details);
    } finally {
      isRunning.current = false;
    }
  };
}
