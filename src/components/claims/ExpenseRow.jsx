import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import useHasLargeText from '../../hooks/useHasLargeText';
import { joinTexts } from '../../utils/joinTexts';
import ListRow from '../common/ListRow';
import StatusBadge from '../common/StatusBadge';
import ReceiptThumbnail from './ReceiptThumbnail';

/** A claim or a draft in the list. `errorMessage` replaces the date and the note. */
export default function ExpenseRow({
  fields,
  thumbnailUri,
  badge,
  errorMessage,
  onPress,
}) {
  const { t } = useTranslation('claims');
  const { formatDay, formatEuroCents } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { amountCents, date, category, note } = fields;
  const title = t(category ? `categories.${category}` : 'form.title');
  const subtitle = errorMessage ?? joinTexts([formatDay(date), note]);
  const amount = amountCents ? formatEuroCents(amountCents) : null;

  return (
    <ListRow
      aria-label={joinTexts([title, amount, badge.label, subtitle], ', ')}
      leading={<ReceiptThumbnail uri={thumbnailUri} />}
      title={title}
      subtitle={subtitle}
      subtitleColor={errorMessage ? 'error' : undefined}
      subtitleLineCount={errorMessage || hasLargeText ? 3 : 1}
      value={amount}
      badge={<StatusBadge {...badge} />}
      onPress={onPress}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
