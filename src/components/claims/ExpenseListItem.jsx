import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../config/theme';
import useFormatters from '../../hooks/useFormatters';
import GroupedRow from '../common/GroupedRow';
import SectionTitle from '../common/SectionTitle';
import ClaimRow from './ClaimRow';
import DraftRow from './DraftRow';

/** Renders an item of `buildExpenseListItems`. */
export default function ExpenseListItem({ item }) {
  const { t } = useTranslation('claims');
  const { formatMonth } = useFormatters();

  if (item.type === 'title') {
    return (
      <SectionTitle
        title={item.month ? formatMonth(item.month) : t('draftsTitle')}
        style={styles.title}
      />
    );
  }
  return (
    <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
      {item.type === 'draft' ? (
        <DraftRow draft={item.entry} />
      ) : (
        <ClaimRow claim={item.entry} />
      )}
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  title: {
    marginHorizontal: SIZE.screenPadding,
    paddingTop: 16,
    paddingBottom: 8,
  },
});
