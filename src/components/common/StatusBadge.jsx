import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from './AppText';
import Icon from './Icon';

export default function StatusBadge({ label, tone = 'neutral', icon, style }) {
  const { colors, tones } = useTheme();
  const { text, container } =
    tone === 'accent'
      ? { text: colors.onAccent, container: colors.accent }
      : tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: container }, style]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <AppText variant="badge" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 20,
  },
  label: { flexShrink: 1 },
});
