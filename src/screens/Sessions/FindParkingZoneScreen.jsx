import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import OfflineNotice from '../../components/common/OfflineNotice';
import TextField from '../../components/common/TextField';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';
import NearbyZones from '../../components/sessions/NearbyZones';
import ZonesByCode from '../../components/sessions/ZonesByCode';

const SEARCH_DEBOUNCE_MS = 400;

export default function FindParkingZoneScreen() {
  const { t } = useTranslation('sessions');
  const [typedCode, setTypedCode] = useState('');
  const [code] = useDebounce(typedCode.trim(), SEARCH_DEBOUNCE_MS);

  return (
    <ScrollScreen topBar={<TopBar title={t('zones.title')} />}>
      <TextField
        isLarge
        label={t('zones.code')}
        helperText={t('zones.codeHint')}
        value={typedCode}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        autoComplete="off"
        maxLength={30}
        onChangeText={setTypedCode}
      />
      <OfflineNotice message={t('offline.start')} />
      {code ? <ZonesByCode code={code} /> : <NearbyZones />}
    </ScrollScreen>
  );
}
