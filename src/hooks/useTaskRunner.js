import { useEffect, useRef, useState } from 'react';
import { formatActionError } from '../utils/formatActionError';
import { showToast } from '../utils/toast';
import { useExclusiveCallback } from './useExclusiveCallback';

/**
 * Runs one async task at a time for a form, sheet or dialog, and exposes its failure
 * as `errorMessage`. A failure after the component has unmounted becomes a toast.
 */
export function useTaskRunner(formatError = formatActionError) {
  const [errorMessage, setErrorMessage] = useState(null);
  const [isPending, setIsPending] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const runTask = useExclusiveCallback(async task => {
    setErrorMessage(null);
    setIsPending(true);
    try {
      await task();
    } catch (error) {
      if (isMountedRef.current) {
        setErrorMessage(formatError(error));
      } else {
        showToast(formatError(error), { isError: true });
      }
    }
    setIsPending(false);
  });

  return { runTask, isPending, errorMessage };
}
