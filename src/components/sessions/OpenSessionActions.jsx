import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useIsOnline from '../../hooks/useIsOnline';
import useStopSession from '../../hooks/useStopSession';
import Button from '../common/Button';
import EndTimeSheet from './EndTimeSheet';
import FooterNotice from './FooterNotice';

function StopNotice({ type, status, hasRequestFailed }) {
  const { t } = useTranslation('sessions');
  const isOnline = useIsOnline();

  if (status === 'stopFailed') {
    return (
      <FooterNotice
        tone="error"
        message={t(isOnline ? `${type}.failures.stop` : 'offline.stopFailed')}
      />
    );
  }
  if (!isOnline) {
    return (
      <FooterNotice
        icon="cloud-off-outline"
        message={t(status === 'active' ? 'offline.running' : 'offline.pending')}
      />
    );
  }
  if (hasRequestFailed && status !== 'stopping') {
    return <FooterNotice tone="error" message={t('stopRequestFailed')} />;
  }
  return null;
}

function getStopButtonProps(type, status, t) {
  if (status === 'starting') {
    return { variant: 'tonal', label: t('common:actions.cancel') };
  }
  if (status === 'stopFailed') {
    return {
      variant: 'danger',
      icon: 'refresh',
      label: t('common:actions.retry'),
    };
  }
  return { variant: 'danger', icon: 'stop', label: t(`${type}.stop`) };
}

/** The footer of an open session: cancel its start, stop it, or change when parking ends. */
export default function OpenSessionActions({ session, status }) {
  const { t } = useTranslation('sessions');
  const isOnline = useIsOnline();
  const { stopSession, isStopping, error } = useStopSession(session.id);
  const [isEndTimeSheetVisible, setIsEndTimeSheetVisible] = useState(false);
  const canChangeEndTime = session.type === 'park' && status === 'active';
  const isAwaitingOperator =
    status === 'stopping' && session.state === 'stopping';

  return (
    <>
      <StopNotice
        type={session.type}
        status={status}
        hasRequestFailed={Boolean(error)}
      />
      <View style={styles.buttons}>
        {canChangeEndTime && (
          <Button
            variant="tonal"
            label={t(session.endsAt ? 'endTime.extend' : 'endTime.title')}
            disabled={!isOnline}
            onPress={() => setIsEndTimeSheetVisible(true)}
            style={styles.secondaryButton}
          />
        )}
        <Button
          {...getStopButtonProps(session.type, status, t)}
          disabled={!isOnline}
          isLoading={isStopping || isAwaitingOperator}
          onPress={stopSession}
          style={styles.primaryButton}
        />
      </View>
      {canChangeEndTime && isEndTimeSheetVisible && (
        <EndTimeSheet
          session={session}
          onDismiss={() => setIsEndTimeSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  secondaryButton: { flexGrow: 1 },
  primaryButton: { flexGrow: 3 },
});
