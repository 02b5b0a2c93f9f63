import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useAnnouncement from '../../hooks/useAnnouncement';
import useIsOnline from '../../hooks/useIsOnline';
import useSessionOutcome from '../../hooks/useSessionOutcome';
import useSessionStatus from '../../hooks/useSessionStatus';
import { isFailedStatus, isRunningStatus } from '../../utils/sessionStatus';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import StatusBadge from '../common/StatusBadge';
import NavyHeader from '../layout/NavyHeader';
import ScrollScreen from '../layout/ScrollScreen';
import TopBar from '../layout/TopBar';
import EndTimePermissionNotice from './EndTimePermissionNotice';
import FailedStartActions from './FailedStartActions';
import OpenSessionActions from './OpenSessionActions';
import ReminderRow from './ReminderRow';
import SessionDetails from './SessionDetails';
import SessionMetrics from './SessionMetrics';
import SessionRing from './SessionRing';

const HEADER_OVERLAP = 50;

function ConnectionBadge() {
  const { t } = useTranslation('sessions');

  return useIsOnline() ? (
    <StatusBadge tone="accent" icon="circle" label={t('live')} />
  ) : (
    <StatusBadge
      tone="warning"
      icon="cloud-off-outline"
      label={t('offline.badge')}
    />
  );
}

function SessionActions({ session, status }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();

  if (status === 'startFailed') {
    return <FailedStartActions session={session} />;
  }
  if (status === 'cancelled' && session.type === 'park') {
    return (
      <Button
        label={t('park.backToLocation')}
        onPress={() =>
          navigation.replace('LocationDetail', {
            locationId: session.locationId,
          })
        }
      />
    );
  }
  if (status === 'ended' || status === 'cancelled') {
    return (
      <Button
        label={t('common:actions.close')}
        onPress={() => navigation.goBack()}
      />
    );
  }
  return <OpenSessionActions session={session} status={status} />;
}

export default function SessionOverview({ session }) {
  const { t } = useTranslation('sessions');
  const { type } = session;
  const status = useSessionStatus(session);
  const isActiveParking = type === 'park' && status === 'active';
  useSessionOutcome(session, status);
  useAnnouncement(t(`${type}.status.${status}`));

  const topBar = (
    <TopBar
      isOnHeader
      navigationIcon="collapse"
      title={t(`${type}.title`)}
      trailing={status === 'active' && <ConnectionBadge />}
    />
  );

  return (
    <ScrollScreen
      header={
        <NavyHeader
          topBar={topBar}
          overlap={HEADER_OVERLAP}
          style={styles.header}
        >
          <SessionRing session={session} status={status} />
        </NavyHeader>
      }
      footer={<SessionActions session={session} status={status} />}
    >
      {isRunningStatus(status) && <SessionMetrics session={session} />}
      {isActiveParking && session.endsAt && <EndTimePermissionNotice />}
      <SessionDetails session={session} status={status} />
      {isActiveParking && (
        <Card>
          <ReminderRow />
        </Card>
      )}
      {!isFailedStatus(status) && (
        <AppText
          variant={status === 'active' ? 'caption' : 'body'}
          color="onSurfaceVariant"
          align="center"
          style={styles.hint}
        >
          {t(`${type}.hints.${status}`)}
        </AppText>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: -10 },
  hint: { paddingHorizontal: 16, paddingTop: 2 },
});
