import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SIZE } from '../../config/theme';
import Notice from './Notice';

/** The end of the list while it has more pages. `query` is an infinite query. */
export default function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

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
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.primary}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  status: { marginTop: 16, marginHorizontal: SIZE.screenPadding },
});
