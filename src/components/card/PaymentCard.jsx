import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SIZE } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListSkeleton from '../common/ListSkeleton';
import Logo from '../common/Logo';
import Skeleton from '../common/Skeleton';
import StatusBadge from '../common/StatusBadge';
import CardArtwork from './CardArtwork';

/** The `overlap` of the NavyHeader above the card. */
export const HEADER_OVERLAP = 110;

const ASPECT_RATIO = 1.62;
const MAX_WIDTH = 400;
const MAX_FONT_SCALE = 1.35;

// The height is a minimum, so that large text makes the card taller.
function useCardSize() {
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth - 2 * SIZE.screenPadding, MAX_WIDTH);
  return { width, minHeight: Math.round(width / ASPECT_RATIO) };
}

export function PaymentCardSkeleton() {
  const styles = useThemedStyles(createStyles);
  const size = useCardSize();
  return (
    <>
      <View style={[styles.card, size]}>
        <Skeleton
          width={size.width}
          height={size.minHeight}
          radius={RADIUS.card}
        />
      </View>
      <ListSkeleton rowCount={2} />
    </>
  );
}

export default function PaymentCard({ card }) {
  const { t } = useTranslation('card');
  const styles = useThemedStyles(createStyles);
  const size = useCardSize();
  const isBlocked = card.status === 'blocked';
  const label = card.last4
    ? t(`card.label.${card.status}`, { last4: card.last4 })
    : t('card.label.preparing');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.card, styles.content, size]}
    >
      <View style={[StyleSheet.absoluteFill, styles.artwork]}>
        <CardArtwork isBlocked={isBlocked} />
      </View>
      <View style={styles.brandRow}>
        <Logo size={30} />
        <AppText
          variant="heading"
          color="onHeader"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.brand}
        >
          Ritpas
        </AppText>
        {isBlocked && (
          <StatusBadge icon="lock" tone="error" label={t('card.blocked')} />
        )}
      </View>
      <Icon name="contactless-payment" size={34} color="onHeader" />
      <View>
        <AppText
          variant="heading"
          color="onHeader"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.number}
        >
          •••• {card.last4 ?? '••••'}
        </AppText>
        <AppText
          variant="captionStrong"
          color="onHeader"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
          style={styles.holder}
        >
          {card.holderName}
        </AppText>
        <AppText
          variant="caption"
          color="onHeaderVariant"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          numberOfLines={1}
          style={styles.holder}
        >
          {card.companyName}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      alignSelf: 'center',
      marginTop: -20,
      marginBottom: 4,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    content: {
      justifyContent: 'space-between',
      paddingHorizontal: 20,
      paddingVertical: 16,
    },
    artwork: { overflow: 'hidden', borderRadius: RADIUS.card },
    brandRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: 4,
      marginLeft: -4,
    },
    brand: { flexGrow: 1 },
    number: { letterSpacing: 2 },
    holder: { maxWidth: '68%' },
  });
