import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZE } from '../../config/theme';
import useIsOnline from '../../hooks/useIsOnline';
import useThemedStyles from '../../hooks/useThemedStyles';
import Notice from '../common/Notice';
import OfflineNotice from '../common/OfflineNotice';

/** Says when the markers of `viewport` are not live. */
export default function MapNotice({
  viewport: { locations, clusters, error, refetch },
}) {
  const { t } = useTranslation('map');
  const styles = useThemedStyles(createStyles);
  const isOnline = useIsOnline();
  const hasMarkers = locations.length + clusters.length > 0;

  if (isOnline && error) {
    return (
      <Notice
        message={t(
          hasMarkers ? 'common:offline.refreshFailed' : 'viewport.failed',
        )}
        action={{ label: t('common:actions.retry'), onPress: () => refetch() }}
        style={styles.notice}
      />
    );
  }
  return (
    <OfflineNotice
      message={t(hasMarkers ? 'common:offline.stale' : 'viewport.notStored')}
      style={styles.notice}
    />
  );
}

const createStyles = ({ shadows }) =>
  StyleSheet.create({
    notice: {
      marginTop: 4,
      marginHorizontal: SIZE.screenPadding,
      boxShadow: shadows.floating,
    },
  });
