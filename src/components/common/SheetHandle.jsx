import { StyleSheet, View } from 'react-native';
import useThemedStyles from '../../hooks/useThemedStyles';

export default function SheetHandle() {
  const styles = useThemedStyles(createStyles);
  return <View style={styles.handle} />;
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    handle: {
      width: 40,
      height: 5,
      alignSelf: 'center',
      marginTop: 8,
      marginBottom: 10,
      borderRadius: 3,
      backgroundColor: colors.handle,
    },
  });
