import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { getInitials } from '../../utils/initials';
import AppText from './AppText';

export default function Avatar({ user, isLarge = false, isOnHeader = false }) {
  const { colors } = useTheme();
  const backgroundColor = isOnHeader ? colors.headerTrack : colors.primary;

  return (
    <View
      aria-hidden
      style={[styles.avatar, isLarge && styles.large, { backgroundColor }]}
    >
      <AppText
        allowFontScaling={false}
        variant={isLarge ? 'heading' : 'bodyStrong'}
        color={isOnHeader ? 'onHeader' : 'onPrimary'}
      >
        {getInitials(user.name || user.email)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
  },
  large: { width: 64, height: 64 },
});
