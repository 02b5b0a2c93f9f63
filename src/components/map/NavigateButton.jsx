import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAPS_APP_ICONS } from '../../config/map';
import usePlatform from '../../hooks/usePlatform';
import {
  mapsAppChanged,
  selectMapsApp,
} from '../../store/slices/mapPreferencesSlice';
import { buildNavigationUrl, listMapsApps } from '../../utils/navigationUrls';
import Button from '../common/Button';
import Divider from '../common/Divider';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import ModalSheet from '../common/ModalSheet';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';

/** Hands `destination` to the saved maps app. Without one, or if it does not open, the driver chooses. */
export default function NavigateButton({
  destination,
  variant = 'tonal',
  ...buttonProps
}) {
  const { t } = useTranslation('map');
  const { links } = usePlatform();
  const dispatch = useDispatch();
  const savedMapsApp = useSelector(selectMapsApp);
  const [savesChoice, setSavesChoice] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [failedMapsApp, setFailedMapsApp] = useState(null);

  function closeSheet() {
    setIsSheetVisible(false);
    setFailedMapsApp(null);
  }

  async function openMapsApp(mapsApp) {
    try {
      await links.openUrl(buildNavigationUrl(mapsApp, destination));
    } catch {
      // openUrl rejects when no installed app handles the URL.
      setFailedMapsApp(mapsApp);
      setIsSheetVisible(true);
      return;
    }
    if (isSheetVisible && savesChoice) {
      dispatch(mapsAppChanged(mapsApp));
    }
    closeSheet();
  }

  return (
    <>
      <Button
        variant={variant}
        icon="navigation-variant"
        label={t('navigate.action')}
        onPress={() =>
          savedMapsApp ? openMapsApp(savedMapsApp) : setIsSheetVisible(true)
        }
        {...buttonProps}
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
        <SwitchRow
          title={t('navigate.remember')}
          subtitle={t('navigate.rememberHint')}
          value={savesChoice}
          onValueChange={setSavesChoice}
          style={styles.switchRow}
        />
        <Divider />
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
  switchRow: { paddingHorizontal: 0, paddingVertical: 0 },
  row: { paddingHorizontal: 0, paddingVertical: 8 },
});
