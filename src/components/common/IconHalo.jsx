import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Icon from './Icon';

/** The illustration of empty states, prompts and dialogs: an icon in tinted circles. */
export default function IconHalo({
  icon,
  tone = 'primary',
  isCompact = false,
}) {
  const { text, container } = useTheme().tones[tone];
  const tint = { backgroundColor: container };

  return (
    <View style={[styles.frame, !isCompact && styles.frameWithRing]}>
      {!isCompact && (
        <View style={[StyleSheet.absoluteFill, styles.ring, tint]} />
      )}
      <View style={[styles.circle, isCompact && styles.compactCircle, tint]}>
        <Icon name={icon} size={isCompact ? 42 : 56} color={text} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  frameWithRing: { padding: 15 },
  ring: { borderRadius: 75, opacity: 0.45 },
  circle: {
    width: 120,
    height: 120,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 60,
  },
  compactCircle: { width: 88, height: 88 },
});
