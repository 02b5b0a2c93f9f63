import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import useHasLargeText from '../../hooks/useHasLargeText';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TONE_ICONS = {
  error: 'alert-circle-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
};

export default function Notice({
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone] ?? 'information-outline',
  action,
  style,
}) {
  const { text, container } = useTheme().tones[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  const hasLargeText = useHasLargeText();
  useAnnouncement(isAlert ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: container }, style]}>
      {!hasLargeText && <Icon name={icon} size={20} color={text} />}
      <View style={styles.content}>
        <AppText
          role={isAlert ? 'alert' : undefined}
          color={text}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Touchable hitSlop={14} onPress={action.onPress}>
            <AppText variant="bodyStrong" color={text} style={styles.action}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
  },
  content: { flex: 1, alignItems: 'flex-start', gap: 4, paddingVertical: 12 },
  message: { fontSize: 14, lineHeight: 19 },
  action: { fontSize: 14, textDecorationLine: 'underline' },
});
