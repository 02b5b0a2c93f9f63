import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../config/theme';
import useOpenSessions from '../../hooks/useOpenSessions';
import useThemedStyles from '../../hooks/useThemedStyles';
import useUnseenFailedStarts from '../../hooks/useUnseenFailedStarts';
import SessionBarRow from './SessionBarRow';

/** One row per open session, and per failed start that the driver has not seen. */
export default function SessionBar() {
  const styles = useThemedStyles(createStyles);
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
    <View style={styles.bar}>
      <View style={styles.rows}>
        {sessions.map((session, index) => (
          <SessionBarRow
            key={session.id}
            session={session}
            hasDivider={index > 0}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ shadows }) =>
  StyleSheet.create({
    bar: { borderRadius: RADIUS.card, boxShadow: shadows.floating },
    rows: { overflow: 'hidden', borderRadius: RADIUS.card },
  });
