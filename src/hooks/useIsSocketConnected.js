import { useSelector } from 'react-redux';
import { selectIsSocketConnected } from '../store/slices/connectionSlice';

export default function useIsSocketConnected() {
  return useSelector(selectIsSocketConnected);
}
