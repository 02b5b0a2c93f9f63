import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import Skeleton from '../common/Skeleton';
import Touchable from '../common/Touchable';

const PREVIEW_HEIGHT = 400;

/** The receipt of a `getReceiptFileUri` query. A tap opens the zoomable viewer. */
export default function ReceiptPreview({ query }) {
  const { t } = useTranslation('claims');
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const uri = query.currentData;

  if (!uri && query.isError) {
    return (
      <Notice
        tone="neutral"
        icon="image-off-outline"
        message={t('receipt.loadFailed')}
        action={{
          label: t('common:actions.retry'),
          onPress: () => query.refetch(),
        }}
      />
    );
  }
  if (!uri) {
    return <Skeleton height={PREVIEW_HEIGHT} radius={RADIUS.card} />;
  }
  return (
    <Touchable
      aria-label={t('receipt.view')}
      onPress={() => navigation.navigate('ReceiptViewer', { uri })}
      style={styles.frame}
    >
      <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      <View style={styles.hint}>
        <Icon name="magnify-plus-outline" size={18} color="primary" />
        <AppText variant="captionStrong" color="primary">
          {t('receipt.view')}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    frame: {
      height: PREVIEW_HEIGHT,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: RADIUS.card,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    hint: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      margin: 12,
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: RADIUS.header,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
  });
