import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createLocationTexts } from '../utils/locationTexts';
import useFormatters from './useFormatters';

export default function useLocationTexts() {
  const { t } = useTranslation('map');
  const formatters = useFormatters();
  return useMemo(() => createLocationTexts(t, formatters), [t, formatters]);
}
