import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import usePlatform from '../../hooks/usePlatform';
import { buildNavigationUrl, listMapsApps } from '../../utils/navigationUrls';
import Button from '../common/Button';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import ModalSheet from '../common/ModalSheet';
import Notice from '../common/Notice';

const MAPS_APP_ICONS = { apple: 'apple', google: 'google-maps', waze: 'waze' };

/** Hands `destination` to the maps app that the driver chooses. */
export default function NavigateButton({
  destination,
  variant = 'tonal',
  style,
}) {
  const { t } = useTranslation('map');
  const { links } = usePlatform();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [failedMapsApp, setFailedMapsApp] = useState(null);

  function closeSheet() {
    setIsSheetVisible(false);
    setFailedMapsApp(null);
  }

  // openUrl rejects when no installed app handles the URL.
  const openMapsApp = mapsApp =>
    links
      .openUrl(buildNavigationUrl(mapsApp, destination))
      .then(closeSheet, () => setFailedMapsApp(mapsApp));

  return (
    <>
      <Button
        variant={variant}
        icon="navigation-variant"
        label={t('navigate.action')}
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <ModalSheet
        isVisible={isSheetVisible}
        onDismiss={closeSheet}
        title={t('navigate.title')}
      >
        {failedMapsApp && (
          <Notice
            tone="error"
            message={t('navigate.failed', {
              name: t(`navigate.${failedMapsApp}`),
            })}
          />
        )}
        <View>
          {listMapsApps(Platform.OS).map(mapsApp => (
            <ListRow
              key={mapsApp}
              icon={MAPS_APP_ICONS[mapsApp]}
              title={t(`navigate.${mapsApp}`)}
              trailing={<Icon name="open-in-new" size={20} />}
              onPress={() => openMapsApp(mapsApp)}
              style={styles.row}
            />
          ))}
        </View>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 8 },
});
