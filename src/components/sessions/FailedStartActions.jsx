import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useStartSession from '../../hooks/useStartSession';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import SubmitButton from '../common/SubmitButton';

const MESSAGE_KEY_BY_REASON = {
  connector_occupied: 'errors:connector_occupied',
  connector_offline: 'errors:connector_offline',
  not_supported: 'errors:remote_start_unsupported',
};

/** A session without a `failureReason` failed by the app's own timeout. */
const getMessageKey = ({ type, failureReason }) =>
  MESSAGE_KEY_BY_REASON[failureReason] ??
  `${type}.failures.${failureReason ?? 'unconfirmed'}`;

export default function FailedStartActions({ session }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const { startSession, isStarting, error } = useStartSession();
  const {
    type,
    locationId,
    connectorId,
    licensePlate,
    licensePlateCountryCode,
    endsAt,
  } = session;

  const openLocation = () =>
    navigation.replace('LocationDetail', { locationId });

  function retryStart() {
    if (type === 'charge') {
      startSession({ type, locationId, connectorId });
    } else if (endsAt && Date.parse(endsAt) <= Date.now()) {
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
      {error?.status ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice
          tone="error"
          message={t(
            error ? `${type}.failures.unconfirmed` : getMessageKey(session),
          )}
        />
      )}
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
