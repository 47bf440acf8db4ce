import { useRef } from 'react';

/** Wraps `callback` so that calls are ignored until the promise of the previous call settles. */
export function useExclusiveCallback(callback) {
  const isPendingRef = useRef(false);

  return async (...args) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await callback(...args);
    } finally {
      isPendingRef.current = false;
    }
  };
}
