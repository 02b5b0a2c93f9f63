import BottomSheet from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { SHEET_HANDLE_HEIGHT } from '../../config/map';
import { RADIUS } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import SheetHandle from '../common/SheetHandle';

// The library's own handle and background have English screen reader labels.
function Handle() {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.handle}>
      <SheetHandle />
    </View>
  );
}

function Background({ style }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[style, styles.background]} />;
}

/** `sheet` is the result of useMapSheet. */
export default function MapSheet({ sheet, topInset, children }) {
  return (
    <BottomSheet
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animateOnMount={false}
      enableDynamicSizing={false}
      index={sheet.index}
      snapPoints={sheet.snapPoints}
      topInset={topInset}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={index => sheet.setIndex(index)}
    >
      {children}
    </BottomSheet>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    handle: { height: SHEET_HANDLE_HEIGHT },
    background: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.sheet,
      pointerEvents: 'none',
    },
  });
