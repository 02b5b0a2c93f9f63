import { useSelector } from 'react-redux';
import { selectIsAppActive } from '../store/slices/connectionSlice';

export default function useIsAppActive() {
  return useSelector(selectIsAppActive);
}
