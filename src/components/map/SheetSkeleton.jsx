import { StyleSheet } from 'react-native';
import ListSkeleton from '../common/ListSkeleton';

/** Skeleton rows without a card, for use on a sheet. */
export default function SheetSkeleton() {
  return <ListSkeleton style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  skeleton: { boxShadow: [] },
});
