import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useFormatters from '../../hooks/useFormatters';
import useThemedStyles from '../../hooks/useThemedStyles';
import useTransactionTexts from '../../hooks/useTransactionTexts';
import { getAmsterdamDate } from '../../utils/dates';
import { joinTexts } from '../../utils/joinTexts';
import { isCountedAsSpent } from '../../utils/transactions';
import GroupedRow from '../common/GroupedRow';
import ListRow from '../common/ListRow';
import { getTransactionIcon } from './transactionIcon';
import TransactionStatusBadge from './TransactionStatusBadge';

function TransactionRow({ transaction, today, isFirst, isLast }) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { formatDay, formatDayTime, formatEuroCents } = useFormatters();
  const { title, detail } = useTransactionTexts(transaction);
  const { occurredAt } = transaction;
  const day =
    getAmsterdamDate(occurredAt) === today
      ? formatDayTime(occurredAt)
      : formatDay(occurredAt);
  const hasBadge =
    transaction.status !== 'settled' || transaction.amountCents < 0;

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        {...getTransactionIcon(transaction)}
        title={title}
        hasLongTitle
        subtitle={joinTexts([day, detail])}
        value={formatEuroCents(transaction.amountCents)}
        valueStyle={!isCountedAsSpent(transaction) && styles.uncountedAmount}
        badge={hasBadge && <TransactionStatusBadge transaction={transaction} />}
        onPress={() =>
          navigation.navigate('TransactionDetail', {
            transactionId: transaction.id,
          })
        }
      />
    </GroupedRow>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    uncountedAmount: {
      color: colors.onSurfaceVariant,
      textDecorationLine: 'line-through',
    },
  });

export default memo(TransactionRow);
