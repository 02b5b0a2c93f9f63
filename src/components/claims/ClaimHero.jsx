import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CLAIM_CATEGORY_ICONS } from '../../config/claims';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../common/AppText';
import Icon from '../common/Icon';

export default function ClaimHero({ claim }) {
  const { t } = useTranslation('claims');
  const { formatDate, formatEuroCents } = useFormatters();

  return (
    <View style={styles.hero}>
      <AppText variant="display" color="onHeader" align="center">
        {formatEuroCents(claim.amountCents)}
      </AppText>
      <View style={styles.categoryRow}>
        <Icon
          name={CLAIM_CATEGORY_ICONS[claim.category]}
          size={20}
          color="accent"
        />
        <AppText
          role="heading"
          variant="label"
          color="onHeader"
          style={styles.category}
        >
          {t(`categories.${claim.category}`)}
        </AppText>
      </View>
      <AppText variant="caption" color="onHeaderVariant" align="center">
        {formatDate(claim.date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2 },
  categoryRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  category: { flexShrink: 1 },
});
