import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import Divider from './Divider';

/** One row of a virtualized list. Consecutive rows look like a single Card. */
export default function GroupedRow({ isFirst, isLast, children }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isFirst && <Divider style={styles.divider} />}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      marginHorizontal: SIZE.screenPadding,
      backgroundColor: colors.surface,
    },
    // Takes no height: FlashList ignores a change of one point when a new row becomes the first.
    divider: { position: 'absolute', top: 0, right: 0, left: 0 },
    first: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    last: {
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  });
