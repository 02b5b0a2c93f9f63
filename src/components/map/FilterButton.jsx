import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useMapFilters from '../../hooks/useMapFilters';
import Button from '../common/Button';
import FilterSheet from './FilterSheet';

export default function FilterButton({ style }) {
  const { t } = useTranslation('map');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { allowedTypes, activeFilters } = useMapFilters();
  const activeCount = Object.keys(activeFilters).length;

  if (!allowedTypes.includes('fuel') && !allowedTypes.includes('charge')) {
    return null;
  }
  return (
    <>
      <Button
        size="small"
        variant={activeCount > 0 ? 'tonal' : 'text'}
        icon="tune-variant"
        label={
          activeCount > 0
            ? t('filters.activeTitle', { activeCount })
            : t('filters.title')
        }
        onPress={() => setIsSheetVisible(true)}
        style={style}
      />
      <FilterSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}
