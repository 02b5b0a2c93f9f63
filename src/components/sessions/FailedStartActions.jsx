import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/errors';
import useErrorMessage from '../../hooks/useErrorMessage';
import useStartSession from '../../hooks/useStartSession';
import { isPastEndTime } from '../../utils/sessionStatus';
import Button from '../common/Button';
import SubmitButton from '../common/SubmitButton';
import FooterNotice from './FooterNotice';

const MESSAGE_KEY_BY_REASON = {
  connector_occupied: 'errors:connector_occupied',
  connector_offline: 'errors:connector_offline',
  not_supported: 'errors:remote_start_unsupported',
};

export default function FailedStartActions({ session }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { startSession, isStarting, error } = useStartSession();
  const {
    type,
    locationId,
    connectorId,
    licensePlate,
    licensePlateCountryCode,
    endsAt,
    failureReason,
  } = session;

  const openLocation = () =>
    navigation.replace('LocationDetail', { locationId });

  function getMessage() {
    if (isRefusal(error)) {
      return getErrorMessage(error);
    }
    // Neither an unanswered retry nor the app's own timeout has a reason from the server.
    if (error || !failureReason) {
      return t(`${type}.failures.unconfirmed`);
    }
    return t(
      MESSAGE_KEY_BY_REASON[failureReason] ??
        `${type}.failures.${failureReason}`,
    );
  }

  function retryStart() {
    if (type === 'charge') {
      startSession({ type, locationId, connectorId });
    } else if (isPastEndTime(session)) {
      openLocation();
    } else {
      startSession({
        type,
        locationId,
        licensePlate,
        licensePlateCountryCode,
        endsAt,
      });
    }
  }

  return (
    <>
      <FooterNotice tone="error" message={getMessage()} />
      <SubmitButton
        icon="refresh"
        label={t('common:actions.retry')}
        isLoading={isStarting}
        onPress={retryStart}
      />
      <Button
        variant="text"
        size="small"
        label={t(`${type}.backToLocation`)}
        onPress={openLocation}
      />
    </>
  );
}
