import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { toastShown } from '../store/slices/toastSlice';

/** @returns {(message: string, tone?: 'success' | 'error') => void} */
export default function useToast() {
  const dispatch = useDispatch();
  return useCallback(
    (message, tone = 'success') => {
      dispatch(toastShown({ message, tone }));
    },
    [dispatch],
  );
}
