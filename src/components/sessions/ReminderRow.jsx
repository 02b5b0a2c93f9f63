import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../config/theme';
import useBackgroundLocation from '../../hooks/useBackgroundLocation';
import useHasLargeText from '../../hooks/useHasLargeText';
import useIsOnline from '../../hooks/useIsOnline';
import usePlatform from '../../hooks/usePlatform';
import BackgroundLocationDialog from '../account/BackgroundLocationDialog';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';

/** Says whether the distance reminder will fire, and offers the step that turns it on. */
export default function ReminderRow() {
  const { t } = useTranslation('sessions');
  const { permissions } = usePlatform();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();
  const { isEnabled, missingPermission, enableBackgroundLocation } =
    useBackgroundLocation();
  const [isDisclosureVisible, setIsDisclosureVisible] = useState(false);
  const isWorking = isEnabled && !missingPermission;
  const needsSettings = isEnabled && missingPermission?.status !== 'denied';

  function getMessage() {
    if (!isEnabled) {
      return t('reminder.off');
    }
    return missingPermission
      ? t(`account:backgroundLocation.missing.${missingPermission.name}`)
      : t('reminder.on');
  }

  function acceptDisclosure() {
    setIsDisclosureVisible(false);
    enableBackgroundLocation();
  }

  return (
    <View style={styles.row}>
      <Icon name={isWorking ? 'bell-ring-outline' : 'bell-off-outline'} />
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        style={[styles.message, hasLargeText && styles.wideMessage]}
      >
        {getMessage()}
      </AppText>
      {!isWorking && (
        <Button
          variant="tonal"
          size="small"
          label={t('reminder.turnOn')}
          disabled={!isOnline}
          onPress={() =>
            needsSettings
              ? permissions.openSettings()
              : setIsDisclosureVisible(true)
          }
        />
      )}
      <BackgroundLocationDialog
        isVisible={isDisclosureVisible}
        onConfirm={acceptDisclosure}
        onDismiss={() => setIsDisclosureVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SIZE.screenPadding,
    paddingVertical: 11,
  },
  message: { flexGrow: 1, flexBasis: 110 },
  wideMessage: { flexBasis: '80%' },
});
