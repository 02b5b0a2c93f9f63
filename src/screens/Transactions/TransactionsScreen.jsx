import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ListSkeleton from '../../components/common/ListSkeleton';
import NextPageStatus from '../../components/common/NextPageStatus';
import PullToRefresh from '../../components/common/PullToRefresh';
import QueryState from '../../components/common/QueryState';
import StaleNotice from '../../components/common/StaleNotice';
import Screen from '../../components/layout/Screen';
import MonthHeading from '../../components/transactions/MonthHeading';
import NoTransactions from '../../components/transactions/NoTransactions';
import ServiceFilter from '../../components/transactions/ServiceFilter';
import SpendingHeader from '../../components/transactions/SpendingHeader';
import StatementSheet from '../../components/transactions/StatementSheet';
import TransactionRow from '../../components/transactions/TransactionRow';
import { SIZE } from '../../config/theme';
import useClockValue from '../../hooks/useClockValue';
import useSessionBarInset from '../../hooks/useSessionBarInset';
import useTransactionList from '../../hooks/useTransactionList';
import { getAmsterdamDate } from '../../utils/dates';

// FlashList's default would keep a new first row above the visible area.
const MAINTAIN_POSITION = { disabled: true };
const DATE_CHECK_INTERVAL_MS = 60000;

const getRowKey = row => row.key;
const getRowType = row => row.type;

const renderRow = ({ item, extraData: today }) =>
  item.type === 'month' ? (
    <MonthHeading month={item.month} spentCents={item.spentCents} />
  ) : (
    <TransactionRow
      transaction={item.transaction}
      today={today}
      isFirst={item.isFirst}
      isLast={item.isLast}
    />
  );

export default function TransactionsScreen() {
  const [service, setService] = useState();
  const [isStatementVisible, setIsStatementVisible] = useState(false);
  const {
    budgetsQuery,
    pagesQuery,
    rows,
    filterServices,
    loadNextPage,
    refreshList,
  } = useTransactionList(service);
  const today = useClockValue(getAmsterdamDate, DATE_CHECK_INTERVAL_MS);
  const bottomInset = useSessionBarInset();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <Screen variant="navy">
      <FlashList
        ref={listRef}
        testID="transaction-list"
        data={rows}
        extraData={today}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={<PullToRefresh isOnHeader onRefresh={refreshList} />}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomInset + 12 },
        ]}
        ListHeaderComponent={
          <>
            <SpendingHeader
              budgetsQuery={budgetsQuery}
              onExport={() => setIsStatementVisible(true)}
            />
            <StaleNotice
              query={pagesQuery.isError ? pagesQuery : budgetsQuery}
              style={styles.block}
            />
            {filterServices.length > 0 && (
              <ServiceFilter
                services={filterServices}
                selectedService={service}
                onSelect={setService}
                style={styles.filter}
              />
            )}
          </>
        }
        ListEmptyComponent={
          <QueryState
            query={pagesQuery}
            skeleton={<ListSkeleton rowCount={6} style={styles.block} />}
          >
            {() => (
              <NoTransactions
                service={service}
                onClearFilter={() => setService(undefined)}
              />
            )}
          </QueryState>
        }
        ListFooterComponent={<NextPageStatus query={pagesQuery} />}
      />
      <StatementSheet
        isVisible={isStatementVisible}
        onDismiss={() => setIsStatementVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  block: { marginTop: 14, marginHorizontal: SIZE.screenPadding },
  filter: { marginTop: 8, marginBottom: -6 },
});
