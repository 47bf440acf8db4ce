import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the `services` prop of App. */
export function useServices() {
  return useContext(ServicesContext);
}
