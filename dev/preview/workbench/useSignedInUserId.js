import { useSyncExternalStore } from 'react';
import { readTokens } from '../platform/storage';

function subscribeToStorage(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

function readUserId() {
  const payload = readTokens()?.accessToken.split('.')[1];
  return (
    payload &&
    JSON.parse(atob(payload.replace(/-/g, '+').replace(/_/g, '/'))).sub
  );
}

export default function useSignedInUserId() {
  return useSyncExternalStore(subscribeToStorage, readUserId);
}
