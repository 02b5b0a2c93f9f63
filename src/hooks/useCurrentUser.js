import { createContext, useContext } from 'react';

export const CurrentUserContext = createContext(undefined);

/** Returns the signed-in User. It is defined on every screen behind the sign-in. */
export default function useCurrentUser() {
  return useContext(CurrentUserContext);
}
