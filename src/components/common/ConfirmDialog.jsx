import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import useIsCompactLayout from '../../hooks/useIsCompactLayout';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from './AppText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import IconHalo from './IconHalo';
import ModalBackdrop from './ModalBackdrop';

export default function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const isCompactLayout = useIsCompactLayout();

  function handleDismiss() {
    if (!isLoading) {
      onDismiss();
    }
  }

  return (
    <ModalBackdrop
      isVisible={isVisible}
      onDismiss={handleDismiss}
      style={styles.layer}
    >
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {icon && !isCompactLayout && (
            <IconHalo
              isCompact
              icon={icon}
              tone={isDestructive ? 'error' : 'primary'}
            />
          )}
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="onSurfaceVariant" align="center">
              {message}
            </AppText>
          )}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <ErrorNotice error={error} style={styles.error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="text"
            disabled={isLoading}
            onPress={handleDismiss}
          />
        </View>
      </View>
    </ModalBackdrop>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    layer: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 20,
      paddingBottom: 36,
    },
    dialog: {
      width: '100%',
      maxWidth: 360,
      flexShrink: 1,
      borderRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    content: {
      gap: 10,
      paddingHorizontal: 20,
      paddingTop: 24,
      paddingBottom: 6,
    },
    actions: {
      gap: 2,
      paddingHorizontal: 20,
      paddingTop: 14,
      paddingBottom: 8,
    },
    error: { marginBottom: 10 },
  });
