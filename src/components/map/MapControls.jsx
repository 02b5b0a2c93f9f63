import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { SERVICE_ICONS } from '../../config/services';
import { SIZE } from '../../config/theme';
import useMapFilters from '../../hooks/useMapFilters';
import useThemedStyles from '../../hooks/useThemedStyles';
import useToast from '../../hooks/useToast';
import {
  positionPromptRequested,
  selectIsPositionPromptDismissed,
} from '../../store/slices/mapPreferencesSlice';
import Chip from '../common/Chip';
import IconButton from '../common/IconButton';
import PositionPrompt from './PositionPrompt';

/** The zone code and locate buttons, or instead the prompt for the location permission. */
export default function MapControls({
  positionState: { position, permissionStatus, requestPermission },
  onLocate,
}) {
  const { t } = useTranslation('map');
  const styles = useThemedStyles(createStyles);
  const { tones } = useTheme();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { allowedTypes } = useMapFilters();
  const isPromptDismissed = useSelector(selectIsPositionPromptDismissed);
  const lacksPermission =
    permissionStatus !== null && permissionStatus !== 'granted';

  function handleLocate() {
    onLocate();
    if (lacksPermission) {
      dispatch(positionPromptRequested());
    } else if (!position) {
      showToast(t('position.noFix'), 'error');
    }
  }

  function handlePermissionRequest() {
    onLocate();
    return requestPermission();
  }

  if (lacksPermission && !isPromptDismissed) {
    return (
      <PositionPrompt
        permissionStatus={permissionStatus}
        onRequestPermission={handlePermissionRequest}
      />
    );
  }
  return (
    <View style={styles.row}>
      {allowedTypes.includes('park_zone') && (
        <Chip
          role="button"
          icon={SERVICE_ICONS.park}
          iconColor={tones.park.text}
          label={t('zoneCode')}
          onPress={() => navigation.navigate('FindParkingZone')}
          style={styles.zoneCodeButton}
        />
      )}
      <IconButton
        variant="floating"
        icon={position ? 'crosshairs-gps' : 'crosshairs-question'}
        label={t('position.locate')}
        onPress={handleLocate}
        style={styles.locateButton}
      />
    </View>
  );
}

const createStyles = ({ shadows }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      pointerEvents: 'box-none',
    },
    zoneCodeButton: {
      minHeight: SIZE.touchTarget,
      paddingRight: 16,
      borderWidth: 0,
      boxShadow: shadows.floating,
    },
    locateButton: { marginLeft: 'auto' },
  });
