import { useEffect } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS, SIZE } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import useSpringValue from '../../hooks/useSpringValue';
import useThemedStyles from '../../hooks/useThemedStyles';
import { selectToast, toastHidden } from '../../store/slices/toastSlice';
import AppText from './AppText';
import Icon from './Icon';

const VISIBLE_DURATION_MS = 4500;

function ToastMessage({ message, tone }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const translateY = useSpringValue(0, { initialValue: -120 });
  const isError = tone === 'error';
  const color = isError ? 'onDanger' : 'inverseOnSurface';
  useAnnouncement(message);

  return (
    <Animated.View
      style={[
        styles.toast,
        isError && styles.error,
        { top: insets.top + 4, transform: [{ translateY }] },
      ]}
    >
      <Icon name={isError ? 'alert-circle' : 'check-circle'} color={color} />
      <AppText
        role="alert"
        variant="bodyStrong"
        color={color}
        style={styles.message}
      >
        {message}
      </AppText>
    </Animated.View>
  );
}

/** Shows the message of `useToast` at the top, where no keyboard or primary action is. */
export default function Toast() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(toastHidden()),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return toast && <ToastMessage key={toast.message} {...toast} />;
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SIZE.screenPadding,
      right: SIZE.screenPadding,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      padding: 16,
      borderRadius: RADIUS.button,
      backgroundColor: colors.inverseSurface,
      boxShadow: shadows.floating,
      pointerEvents: 'none',
    },
    error: { backgroundColor: colors.danger },
    message: { flex: 1 },
  });
