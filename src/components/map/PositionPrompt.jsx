import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { RADIUS } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import usePlatform from '../../hooks/usePlatform';
import useThemedStyles from '../../hooks/useThemedStyles';
import { positionPromptDismissed } from '../../store/slices/mapPreferencesSlice';
import Button from '../common/Button';
import ListRow from '../common/ListRow';

/** Gives the reason for the location permission, or says how to turn it on again. */
export default function PositionPrompt({
  permissionStatus,
  onRequestPermission,
}) {
  const { t } = useTranslation('map');
  const styles = useThemedStyles(createStyles);
  const dispatch = useDispatch();
  const { permissions } = usePlatform();
  const title = t(`position.${permissionStatus}.title`);
  const dismissPrompt = () => dispatch(positionPromptDismissed());
  useAnnouncement(title);

  // The system may block a request without a dialog; the prompt then offers the settings.
  async function handleAllow() {
    if ((await onRequestPermission()) !== 'blocked') {
      dismissPrompt();
    }
  }

  return (
    <View style={styles.card}>
      <ScrollView alwaysBounceVertical={false}>
        <ListRow
          icon={
            permissionStatus === 'denied'
              ? 'map-marker-radius'
              : 'map-marker-off'
          }
          title={title}
          subtitle={t(`position.${permissionStatus}.message`)}
        />
      </ScrollView>
      <View style={styles.actions}>
        <Button
          size="small"
          variant="text"
          label={t('position.dismiss')}
          onPress={dismissPrompt}
        />
        {permissionStatus === 'denied' ? (
          <Button
            size="small"
            label={t('position.allow')}
            onPress={handleAllow}
          />
        ) : (
          <Button
            size="small"
            label={t('common:actions.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        )}
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    card: {
      flexShrink: 1,
      paddingTop: 2,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      gap: 8,
      paddingHorizontal: 12,
      paddingBottom: 12,
    },
  });
