import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAPS_APP_ICONS } from '../../config/map';
import {
  mapsAppChanged,
  selectMapsApp,
} from '../../store/slices/mapPreferencesSlice';
import { listMapsApps } from '../../utils/navigationUrls';
import ListRow from '../common/ListRow';
import ModalSheet from '../common/ModalSheet';
import RadioRow from '../common/RadioRow';

/** The Profile row that changes which maps app Navigate opens. With `null`, Navigate asks. */
export default function MapsAppSetting() {
  const { t } = useTranslation('map');
  const dispatch = useDispatch();
  const savedMapsApp = useSelector(selectMapsApp);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getName = mapsApp => t(`navigate.${mapsApp ?? 'ask'}`);

  function saveMapsApp(mapsApp) {
    dispatch(mapsAppChanged(mapsApp));
    setIsSheetVisible(false);
  }

  return (
    <>
      <ListRow
        hasChevron
        icon="navigation-variant-outline"
        title={t('navigate.setting')}
        subtitle={getName(savedMapsApp)}
        onPress={() => setIsSheetVisible(true)}
      />
      <ModalSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={t('navigate.setting')}
      >
        <View role="radiogroup" aria-label={t('navigate.setting')}>
          {[...listMapsApps(Platform.OS), null].map(mapsApp => (
            <RadioRow
              key={getName(mapsApp)}
              icon={MAPS_APP_ICONS[mapsApp] ?? 'help-circle-outline'}
              title={getName(mapsApp)}
              isSelected={mapsApp === savedMapsApp}
              onPress={() => saveMapsApp(mapsApp)}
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
