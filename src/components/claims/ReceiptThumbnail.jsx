import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import useThemedStyles from '../../hooks/useThemedStyles';
import Icon from '../common/Icon';

/** Shows a receipt icon while `uri` is undefined. */
export default function ReceiptThumbnail({ uri, style }) {
  const { t } = useTranslation('claims');
  const styles = useThemedStyles(createStyles);

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessible
          role="img"
          aria-label={t('receipt.title')}
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="receipt-text-outline" />
      )}
    </View>
  );
}

const createStyles = ({ colors, tones }) =>
  StyleSheet.create({
    frame: {
      width: 42,
      height: 50,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: 9,
      borderColor: colors.outlineVariant,
      backgroundColor: tones.neutral.container,
    },
  });
