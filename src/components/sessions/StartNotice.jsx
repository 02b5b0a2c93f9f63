import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/errors';
import useErrorMessage from '../../hooks/useErrorMessage';
import useIsOnline from '../../hooks/useIsOnline';
import useOpenSessions from '../../hooks/useOpenSessions';
import FooterNotice from './FooterNotice';

/** The most relevant reason why a session of `type` did not start or cannot start. */
export default function StartNotice({ type, error }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const openSession = useOpenSessions()?.find(session => session.type === type);
  const viewAction = openSession && {
    label: t('viewSession'),
    onPress: () =>
      navigation.navigate('ActiveSession', { sessionId: openSession.id }),
  };

  if (isRefusal(error)) {
    return (
      <FooterNotice
        tone="error"
        message={getErrorMessage(error)}
        action={viewAction}
      />
    );
  }
  if (openSession) {
    return (
      <FooterNotice
        tone="primary"
        message={t(`${type}.alreadyOpen`, {
          zoneCode: openSession.location?.zoneCode,
        })}
        action={viewAction}
      />
    );
  }
  // After any other error, the session may or may not exist.
  if (error) {
    return (
      <FooterNotice tone="error" message={t(`${type}.failures.unconfirmed`)} />
    );
  }
  return isOnline ? null : (
    <FooterNotice icon="cloud-off-outline" message={t('offline.start')} />
  );
}
