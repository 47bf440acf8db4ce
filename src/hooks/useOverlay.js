import { createContext, useContext } from 'react';

export const OverlayContext = createContext(null);

/** Returns { openOverlay(element), closeOverlay() } for the app's single sheet or dialog. */
export function useOverlay() {
  return useContext(OverlayContext);
}
