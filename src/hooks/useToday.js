import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getStartOfDay } from '../utils/formatDuration';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 60 * 1000;

function subscribeToClock(listener) {
  const subscription = AppState.addEventListener('change', listener);
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => {
    subscription.remove();
    clearInterval(intervalId);
  };
}

/**
 * Returns the start of the local day in milliseconds, updated past midnight and on
 * foregrounding.
 */
export function useToday() {
  const { getCurrentTime } = useServices();
  return useSyncExternalStore(subscribeToClock, () =>
    getStartOfDay(getCurrentTime()),
  );
}
