import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { DEFAULT_FILTERS, FILTER_OPTIONS } from '../../config/map';
import useMapFilters from '../../hooks/useMapFilters';
import {
  filtersChanged,
  selectMapFilters,
} from '../../store/slices/mapPreferencesSlice';
import Button from '../common/Button';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import ModalSheet from '../common/ModalSheet';
import SectionTitle from '../common/SectionTitle';
import SwitchRow from '../common/SwitchRow';

const FILTER_NAMES_BY_TYPE = {
  fuel: ['fuelNetwork', 'fuelType'],
  charge: ['connectorType', 'minKw'],
};

const OPTION_LABELERS = {
  fuelNetwork: (t, network) => t(`networks.${network}`),
  fuelType: (t, fuel) => t(`fuels.${fuel}`),
  connectorType: (t, connectorType) => t(`connectorTypes.${connectorType}`),
  minKw: (t, kw) => t('power', { kw }),
};

/** A change applies at once, so the map behind the sheet shows its effect. */
export default function FilterSheet({ isVisible, onDismiss }) {
  const { t } = useTranslation('map');
  const dispatch = useDispatch();
  const filters = useSelector(selectMapFilters);
  const { allowedTypes, activeFilters } = useMapFilters();
  const changeFilters = changes => dispatch(filtersChanged(changes));

  const renderChoice = name => (
    <View key={name} style={styles.choice}>
      <SectionTitle title={t(`filters.${name}`)} style={styles.title} />
      <ChipGroup label={t(`filters.${name}`)}>
        {FILTER_OPTIONS[name].map(value => (
          <Chip
            key={String(value)}
            label={
              value === null
                ? t('filters.any')
                : OPTION_LABELERS[name](t, value)
            }
            isSelected={filters[name] === value}
            onPress={() => changeFilters({ [name]: value })}
          />
        ))}
      </ChipGroup>
    </View>
  );

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        label={t('filters.reset')}
        disabled={Object.keys(activeFilters).length === 0}
        onPress={() => changeFilters(DEFAULT_FILTERS)}
        style={styles.action}
      />
      <Button
        label={t('common:actions.done')}
        onPress={onDismiss}
        style={styles.action}
      />
    </View>
  );

  return (
    <ModalSheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('filters.title')}
      footer={footer}
    >
      {allowedTypes
        .flatMap(type => FILTER_NAMES_BY_TYPE[type] ?? [])
        .map(renderChoice)}
      {allowedTypes.includes('charge') && (
        <SwitchRow
          title={t('filters.availableOnly')}
          subtitle={t('filters.availableOnlyHint')}
          value={filters.availableOnly}
          onValueChange={availableOnly => changeFilters({ availableOnly })}
          style={styles.switchRow}
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 8, paddingBottom: 4 },
  title: { paddingHorizontal: 0, paddingTop: 0 },
  switchRow: { paddingHorizontal: 0, paddingVertical: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1 },
});
