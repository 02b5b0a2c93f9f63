import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/errors';
import useIsOnline from '../../hooks/useIsOnline';
import useOpenSessions from '../../hooks/useOpenSessions';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import OfflineNotice from '../common/OfflineNotice';

/** The most relevant reason why a session of `type` did not start or cannot start. */
export default function StartNotice({ type, error }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openSession = useOpenSessions()?.find(session => session.type === type);
  const viewAction = openSession && {
    label: t('viewSession'),
    onPress: () =>
      navigation.navigate('ActiveSession', { sessionId: openSession.id }),
  };

  if (isRefusal(error)) {
    return <ErrorNotice error={error} action={viewAction} />;
  }
  if (openSession) {
    return (
      <Notice
        tone="primary"
        message={t(`${type}.alreadyOpen`)}
        action={viewAction}
      />
    );
  }
  // Without a reply, the session may or may not exist.
  if (error?.status === null) {
    return <Notice tone="error" message={t(`${type}.failures.unconfirmed`)} />;
  }
  return isOnline ? (
    <ErrorNotice error={error} />
  ) : (
    <OfflineNotice message={t('offline.start')} />
  );
}
