import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useBackgroundLocation from '../../hooks/useBackgroundLocation';
import useIsOnline from '../../hooks/useIsOnline';
import usePlatform from '../../hooks/usePlatform';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';
import BackgroundLocationDialog from './BackgroundLocationDialog';

export default function BackgroundLocationSetting() {
  const { t } = useTranslation('account');
  const { permissions } = usePlatform();
  const isOnline = useIsOnline();
  const {
    isEnabled,
    missingPermission,
    requestPermissions,
    enableBackgroundLocation,
    disableBackgroundLocation,
  } = useBackgroundLocation();
  const [isDisclosureVisible, setIsDisclosureVisible] = useState(false);

  function acceptDisclosure() {
    setIsDisclosureVisible(false);
    enableBackgroundLocation();
  }

  const permissionAction =
    missingPermission?.status === 'denied'
      ? { label: t('backgroundLocation.allow'), onPress: requestPermissions }
      : {
          label: t('common:actions.openSettings'),
          onPress: () => permissions.openSettings(),
        };

  return (
    <>
      <Card>
        <SwitchRow
          icon="map-marker-radius-outline"
          tone="park"
          title={t('backgroundLocation.title')}
          subtitle={t('backgroundLocation.subtitle')}
          value={isEnabled}
          disabled={!isOnline}
          onValueChange={isChecked =>
            isChecked
              ? setIsDisclosureVisible(true)
              : disableBackgroundLocation()
          }
        />
      </Card>
      {isEnabled && missingPermission && (
        <Notice
          message={t(`backgroundLocation.missing.${missingPermission.name}`)}
          action={permissionAction}
        />
      )}
      <BackgroundLocationDialog
        isVisible={isDisclosureVisible}
        onConfirm={acceptDisclosure}
        onDismiss={() => setIsDisclosureVisible(false)}
      />
    </>
  );
}
