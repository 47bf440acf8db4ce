import { createContext, useContext } from 'react';

export const ActionRegionContext = createContext(null);

/** Returns the `trackAction(actionPromise)` function of the enclosing ActionRegion. */
export function useActionRegion() {
  return useContext(ActionRegionContext);
}
