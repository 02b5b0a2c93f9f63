import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/slices/connectionSlice';

/** False in airplane mode and while the server is unreachable. */
export default function useIsOnline() {
  return useSelector(selectIsOnline);
}
