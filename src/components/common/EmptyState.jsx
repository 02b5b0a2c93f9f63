import { StyleSheet, View } from 'react-native';
import useHasLargeText from '../../hooks/useHasLargeText';
import useIsCompactLayout from '../../hooks/useIsCompactLayout';
import AppText from './AppText';
import Button from './Button';
import IconHalo from './IconHalo';

/** `action` holds the props of the Button that says what to do next. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  isCompact = false,
  style,
  children,
}) {
  const isCompactLayout = useIsCompactLayout();
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.container, hasLargeText && styles.wide, style]}>
      {!(isCompact && isCompactLayout) && (
        <IconHalo
          icon={icon}
          tone={tone}
          isCompact={isCompact || isCompactLayout}
        />
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 18,
    paddingHorizontal: 24,
    paddingVertical: 20,
  },
  wide: { paddingHorizontal: 12 },
  texts: { gap: 6 },
});
