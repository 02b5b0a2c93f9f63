import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useHasLargeText from '../../hooks/useHasLargeText';
import useMapFilters from '../../hooks/useMapFilters';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import FilterSheet from './FilterSheet';

export default function FilterButton() {
  const { t } = useTranslation('map');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { allowedTypes, activeFilters } = useMapFilters();
  const activeCount = Object.keys(activeFilters).length;
  const hasLargeText = useHasLargeText();
  const buttonProps = {
    icon: 'tune-variant',
    label:
      activeCount > 0
        ? t('filters.activeTitle', { activeCount })
        : t('filters.title'),
    onPress: () => setIsSheetVisible(true),
  };

  if (!allowedTypes.includes('fuel') && !allowedTypes.includes('charge')) {
    return null;
  }
  return (
    <>
      {hasLargeText ? (
        <IconButton color="primary" {...buttonProps} />
      ) : (
        <Button
          size="small"
          variant={activeCount > 0 ? 'tonal' : 'text'}
          style={activeCount > 0 && styles.activeButton}
          {...buttonProps}
        />
      )}
      <FilterSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  activeButton: { marginRight: 8 },
});
