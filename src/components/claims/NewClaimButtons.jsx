import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SIZE } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

/** Starts a claim from the camera or the photo library. `capture` is from `useReceiptCapture`. */
export default function NewClaimButtons({ capture, isOnHeader = false }) {
  const { t } = useTranslation('claims');
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { captureReceipt, activeSource } = capture;
  const cameraProps = {
    icon: 'camera-outline',
    label: t('newClaim'),
    isLoading: activeSource === 'camera',
    onPress: () => captureReceipt('camera'),
  };
  const libraryProps = {
    icon: 'image-outline',
    label: t('choosePhoto'),
    onPress: () => captureReceipt('library'),
  };
  const isPicking = activeSource === 'library';

  if (!isOnHeader) {
    return (
      <View style={styles.column}>
        <Button {...cameraProps} />
        <Button {...libraryProps} variant="text" isLoading={isPicking} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button {...cameraProps} variant="accent" style={styles.cameraButton} />
      <View style={styles.libraryButton}>
        {isPicking ? (
          <ActivityIndicator color={colors.onHeader} />
        ) : (
          <IconButton {...libraryProps} variant="onHeader" />
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    column: { gap: 4 },
    row: { flexDirection: 'row', gap: 8 },
    cameraButton: { flex: 1 },
    libraryButton: {
      width: SIZE.button,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.button,
      backgroundColor: colors.headerOverlay,
    },
  });
