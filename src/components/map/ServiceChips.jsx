import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { SERVICE_BY_LOCATION_TYPE, SERVICE_ICONS } from '../../config/services';
import useMapFilters from '../../hooks/useMapFilters';
import { locationTypeToggled } from '../../store/slices/mapPreferencesSlice';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';

export default function ServiceChips() {
  const { t } = useTranslation('map');
  const { tones } = useTheme();
  const dispatch = useDispatch();
  const { allowedTypes, types } = useMapFilters();

  return (
    <ChipGroup isScrollable role="group" label={t('filters.services')}>
      {allowedTypes.map(type => {
        const service = SERVICE_BY_LOCATION_TYPE[type];
        return (
          <Chip
            key={type}
            isFloating
            role="checkbox"
            label={t(`common:services.${service}`)}
            icon={SERVICE_ICONS[service]}
            iconColor={tones[service].text}
            isSelected={types.includes(type)}
            onPress={() => dispatch(locationTypeToggled(type))}
          />
        );
      })}
    </ChipGroup>
  );
}
