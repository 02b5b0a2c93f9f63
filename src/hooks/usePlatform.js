import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** Returns the configuration and device capabilities that the entry point passed to `App`. */
export default function usePlatform() {
  return useContext(PlatformContext);
}
