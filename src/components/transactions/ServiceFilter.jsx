import { useTranslation } from 'react-i18next';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';

/** `selectedService` is undefined for all services. */
export default function ServiceFilter({
  services,
  selectedService,
  onSelect,
  style,
}) {
  const { t } = useTranslation('transactions');
  return (
    <ChipGroup isScrollable label={t('filter.label')} style={style}>
      <Chip
        label={t('filter.all')}
        isSelected={!selectedService}
        onPress={() => onSelect(undefined)}
      />
      {services.map(service => (
        <Chip
          key={service}
          label={t(`common:services.${service}`)}
          isSelected={service === selectedService}
          onPress={() => onSelect(service)}
        />
      ))}
    </ChipGroup>
  );
}
