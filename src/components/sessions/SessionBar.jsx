import { StyleSheet, View } from 'react-native';
import useOpenSessions from '../../hooks/useOpenSessions';
import { SESSION_BAR_GAP } from '../../hooks/useSessionBarInset';
import useUnseenFailedStarts from '../../hooks/useUnseenFailedStarts';
import SessionBarRow from './SessionBarRow';

/** One row per open session, and per failed start that the driver has not seen. */
export default function SessionBar() {
  const openSessions = useOpenSessions() ?? [];
  // A charger that starts late reopens its failed session.
  const failedStarts = useUnseenFailedStarts().filter(
    session => !openSessions.some(({ id }) => id === session.id),
  );
  const sessions = [...failedStarts, ...openSessions];

  if (sessions.length === 0) {
    return null;
  }
  return (
    <View style={styles.rows}>
      {sessions.map(session => (
        <SessionBarRow key={session.id} session={session} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SESSION_BAR_GAP },
});
