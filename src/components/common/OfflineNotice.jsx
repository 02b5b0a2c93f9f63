import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/useIsOnline';
import Notice from './Notice';

/** Explains why an action is disabled. Renders nothing while online. */
export default function OfflineNotice({ message, style }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Notice
      icon="cloud-off-outline"
      message={message ?? t('offline.writesDisabled')}
      style={style}
    />
  );
}
