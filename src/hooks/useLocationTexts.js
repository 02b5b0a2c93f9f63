import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectPricedFuelType } from '../store/slices/mapPreferencesSlice';
import { createLocationTexts } from '../utils/locationTexts';
import useFormatters from './useFormatters';

export default function useLocationTexts() {
  const { t } = useTranslation('map');
  const formatters = useFormatters();
  const fuelType = useSelector(selectPricedFuelType);
  return useMemo(
    () => createLocationTexts(t, formatters, fuelType),
    [t, formatters, fuelType],
  );
}
