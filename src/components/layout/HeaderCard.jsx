import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';

/** A translucent card on a NavyHeader. */
export default function HeaderCard({ style, ...viewProps }) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: 12,
      paddingVertical: 10,
      borderRadius: RADIUS.input,
      backgroundColor: colors.headerOverlay,
    },
  });
