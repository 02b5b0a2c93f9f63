import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../config/theme';
import { ReducedMotionContext } from '../../hooks/useReducedMotion';
import ListSkeleton from '../common/ListSkeleton';

/** Skeleton rows without a card, for use on a sheet. */
export default function SheetSkeleton() {
  return <ListSkeleton style={styles.skeleton} />;
}

/** What a drag reveals of a collapsed sheet. It is mostly off screen, so it does not pulse. */
export function CollapsedSheetSkeleton() {
  return (
    <View aria-hidden style={styles.collapsed}>
      <ReducedMotionContext value={true}>
        <SheetSkeleton />
      </ReducedMotionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { boxShadow: [] },
  collapsed: { marginTop: SIZE.tabBarClearance },
});
