import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useListClaimPagesInfiniteQuery } from '../../api/claimsApi';
import { useGetClaimTotalsQuery } from '../../api/generated/api';
import ClaimTotals from '../../components/claims/ClaimTotals';
import ExpenseListItem from '../../components/claims/ExpenseListItem';
import ExpensesNotice from '../../components/claims/ExpensesNotice';
import NewClaimButtons from '../../components/claims/NewClaimButtons';
import EmptyState from '../../components/common/EmptyState';
import ListSkeleton from '../../components/common/ListSkeleton';
import NextPageStatus from '../../components/common/NextPageStatus';
import Notice from '../../components/common/Notice';
import PullToRefresh from '../../components/common/PullToRefresh';
import QueryState from '../../components/common/QueryState';
import StaleNotice from '../../components/common/StaleNotice';
import NavyHeader from '../../components/layout/NavyHeader';
import Screen from '../../components/layout/Screen';
import ScrollScreen from '../../components/layout/ScrollScreen';
import { SIZE } from '../../config/theme';
import useCanClaim from '../../hooks/useCanClaim';
import useCurrentUser from '../../hooks/useCurrentUser';
import useNextPageLoader from '../../hooks/useNextPageLoader';
import useReceiptCapture from '../../hooks/useReceiptCapture';
import useSessionBarInset from '../../hooks/useSessionBarInset';
import { createDraft } from '../../services/claimDrafts';
import { selectDrafts } from '../../store/slices/claimDraftsSlice';
import { buildExpenseListItems } from '../../utils/expenseListItems';

const renderItem = ({ item }) => <ExpenseListItem item={item} />;

export default function ExpensesScreen({ navigation }) {
  const { t } = useTranslation('claims');
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const bottomInset = useSessionBarInset();
  const canClaim = useCanClaim();
  const { role } = useCurrentUser();
  const drafts = useSelector(selectDrafts);
  const claimsQuery = useListClaimPagesInfiniteQuery();
  const loadNextPage = useNextPageLoader(claimsQuery);
  const totalsQuery = useGetClaimTotalsQuery();
  const pages = claimsQuery.currentData?.pages;
  const items = useMemo(
    () =>
      buildExpenseListItems(drafts, pages?.flatMap(page => page.items) ?? []),
    [drafts, pages],
  );
  const capture = useReceiptCapture(receiptPath => {
    const draftId = dispatch(createDraft({ values: { receiptPath } }));
    navigation.navigate('ClaimForm', { draftId });
  });
  useScrollToTop(listRef);

  const title = t('common:tabs.Expenses');
  const refreshClaims = () =>
    Promise.all([claimsQuery.refetch(), totalsQuery.refetch()]);

  if (pages && items.length === 0) {
    return (
      <ScrollScreen
        header={<NavyHeader title={title} />}
        onRefresh={refreshClaims}
        bottomInset={bottomInset}
      >
        <StaleNotice query={claimsQuery} />
        {canClaim ? (
          <EmptyState
            icon="receipt-text-plus-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <NewClaimButtons capture={capture} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="lock-outline"
            tone="neutral"
            title={t('notAllowed.title')}
            message={t('notAllowed.message', { context: role })}
          />
        )}
      </ScrollScreen>
    );
  }

  return (
    <Screen variant="navy">
      <FlashList
        ref={listRef}
        testID="expense-list"
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderItem}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        refreshControl={<PullToRefresh isOnHeader onRefresh={refreshClaims} />}
        contentContainerStyle={{ paddingBottom: bottomInset + 12 }}
        ListHeaderComponent={
          <>
            <NavyHeader title={title}>
              <ClaimTotals query={totalsQuery} />
              {canClaim && <NewClaimButtons isOnHeader capture={capture} />}
            </NavyHeader>
            {!canClaim && (
              <Notice
                tone="neutral"
                icon="lock-outline"
                message={t('notAllowed.message', { context: role })}
                style={styles.belowHeader}
              />
            )}
            <ExpensesNotice
              query={claimsQuery}
              drafts={drafts}
              style={styles.belowHeader}
            />
          </>
        }
        ListFooterComponent={
          <QueryState
            query={claimsQuery}
            skeleton={<ListSkeleton style={styles.belowHeader} />}
          >
            {() => <NextPageStatus query={claimsQuery} />}
          </QueryState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  belowHeader: { marginHorizontal: SIZE.screenPadding, marginTop: 14 },
});
