import { SIZE } from '../config/theme';

export default function useSessionBarInset() {
  return SIZE.tabBarClearance;
}
