import { createContext, useContext } from 'react';

/** Holds the `services` object that the entry point passes to App. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
