import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../config/theme';
import Notice from './Notice';
import Spinner from './Spinner';

/** The end of the list while it has more pages. `query` is an infinite query. */
export default function NextPageStatus({ query }) {
  const { t } = useTranslation();

  if (!query.hasNextPage) {
    return null;
  }
  return query.isError ? (
    <Notice
      tone="neutral"
      message={t('nextPageFailed')}
      action={{
        label: t('actions.retry'),
        onPress: () => query.fetchNextPage(),
      }}
      style={styles.status}
    />
  ) : (
    <Spinner style={styles.status} />
  );
}

const styles = StyleSheet.create({
  status: { marginTop: 16, marginHorizontal: SIZE.screenPadding },
});
