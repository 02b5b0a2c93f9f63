import { useEffect, useState } from 'react';
import { getDeviceState, watchDeviceState } from './deviceState';

export default function useDeviceState() {
  const [state, setState] = useState(getDeviceState);
  useEffect(() => watchDeviceState(value => value, setState), []);
  return state;
}
