import { StyleSheet, View } from 'react-native';
import useThemedStyles from '../../hooks/useThemedStyles';

/** @param {{corner: 'topRight' | 'bottomLeft'}} props */
export default function HeaderCircle({ corner }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.circle, styles[corner]]} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    circle: {
      position: 'absolute',
      borderRadius: 120,
      backgroundColor: colors.headerCircle,
      pointerEvents: 'none',
    },
    topRight: { top: -110, right: -70, width: 240, height: 240 },
    bottomLeft: { bottom: -100, left: -70, width: 160, height: 160 },
  });
