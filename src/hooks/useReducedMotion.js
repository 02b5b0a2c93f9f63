import { createContext, useContext } from 'react';

export const ReducedMotionContext = createContext(false);

export default function useReducedMotion() {
  return useContext(ReducedMotionContext);
}
