import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SERVICE_ICONS } from '../../config/services';
import useHasLargeText from '../../hooks/useHasLargeText';
import useIsOnline from '../../hooks/useIsOnline';
import { SESSION_BAR_ROW_HEIGHT } from '../../hooks/useSessionBarInset';
import useSessionStatus from '../../hooks/useSessionStatus';
import useStopSession from '../../hooks/useStopSession';
import useThemedStyles from '../../hooks/useThemedStyles';
import { isFailedStatus } from '../../utils/sessionStatus';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import SessionBarTexts from './SessionBarTexts';

export default function SessionBarRow({ session, hasDivider }) {
  const { t } = useTranslation('sessions');
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();
  const status = useSessionStatus(session);
  const { stopSession, isStopping } = useStopSession(session.id);
  const hasFailed = isFailedStatus(status);

  const openSession = () =>
    navigation.navigate('ActiveSession', { sessionId: session.id });

  function stopAndOpenSession() {
    stopSession();
    openSession();
  }

  return (
    <View
      style={[
        styles.row,
        hasDivider && styles.dividedRow,
        hasFailed && styles.failedRow,
      ]}
    >
      <Touchable
        accessibilityHint={t('viewSession')}
        onPress={openSession}
        style={styles.summary}
      >
        {!hasLargeText && (
          <Icon
            name={hasFailed ? 'alert' : SERVICE_ICONS[session.type]}
            size={24}
            color={hasFailed ? 'onSolid' : 'accent'}
          />
        )}
        <SessionBarTexts session={session} status={status} />
        {hasFailed && <Icon name="chevron-right" size={26} color="onSolid" />}
        {!hasFailed && status !== 'active' && (
          <ActivityIndicator
            aria-hidden
            color={colors.accent}
            style={styles.action}
          />
        )}
      </Touchable>
      {status === 'active' && (
        <Button
          variant="accent"
          size="small"
          label={t('bar.stop')}
          aria-label={t(`${session.type}.stop`)}
          disabled={!isOnline}
          isLoading={isStopping}
          onPress={stopAndOpenSession}
          style={styles.action}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, tones }) =>
  StyleSheet.create({
    row: {
      height: SESSION_BAR_ROW_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: tones.primary.solid,
    },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.headerTrack },
    failedRow: { backgroundColor: tones.error.solid },
    summary: {
      flex: 1,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: 14,
      paddingRight: 8,
    },
    action: { marginRight: 10 },
  });
