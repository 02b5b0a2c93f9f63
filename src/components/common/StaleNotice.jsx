import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/errors';
import useIsOnline from '../../hooks/useIsOnline';
import Notice from './Notice';
import OfflineNotice from './OfflineNotice';

/** Marks the data of `query` as possibly out of date, while offline or after a failed refetch. */
export default function StaleNotice({ query, message, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (query && (query.currentData === undefined || isRefusal(query.error))) {
    return null;
  }
  if (isOnline && query?.isError) {
    return (
      <Notice
        message={t('offline.refreshFailed')}
        action={{ label: t('actions.retry'), onPress: () => query.refetch() }}
        style={style}
      />
    );
  }
  return (
    <OfflineNotice message={message ?? t('offline.stale')} style={style} />
  );
}
