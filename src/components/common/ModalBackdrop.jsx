import { useLayoutEffect } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import useReducedMotion from '../../hooks/useReducedMotion';
import useThemedStyles from '../../hooks/useThemedStyles';
import { modalClosed, modalOpened } from '../../store/slices/modalsSlice';

/** Counts its Modal as open. A Modal's children stay mounted until its dismissal has ended. */
function OpenModalCounter() {
  const dispatch = useDispatch();

  useLayoutEffect(() => {
    dispatch(modalOpened());
    return () => dispatch(modalClosed());
  }, [dispatch]);

  return null;
}

/** The dimmed layer of sheets and dialogs. A tap on it, Android back or VoiceOver escape dismisses. */
export default function ModalBackdrop({
  isVisible,
  onDismiss,
  style,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isVisible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <OpenModalCounter />
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          // A flattened view would not receive the escape gesture.
          collapsable={false}
          onAccessibilityEscape={onDismiss}
          style={[styles.layer, { marginTop: insets.top + 12 }, style]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    layer: { flex: 1, pointerEvents: 'box-none' },
  });
