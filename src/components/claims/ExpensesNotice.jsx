import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/useIsOnline';
import Notice from '../common/Notice';
import OfflineNotice from '../common/OfflineNotice';
import StaleNotice from '../common/StaleNotice';

/** Says what will happen to the queued drafts, or that the list may be out of date. */
export default function ExpensesNotice({ query, drafts, style }) {
  const { t } = useTranslation('claims');
  const isOnline = useIsOnline();
  const queuedDrafts = drafts.filter(draft => draft.status === 'queued');
  const count = queuedDrafts.length;

  if (!isOnline && count > 0) {
    return (
      <OfflineNotice message={t('notices.offline', { count })} style={style} />
    );
  }
  if (queuedDrafts.some(draft => draft.error)) {
    return (
      <Notice
        icon="cloud-sync-outline"
        message={t('notices.retrying', { count })}
        style={style}
      />
    );
  }
  return <StaleNotice query={query} style={style} />;
}
