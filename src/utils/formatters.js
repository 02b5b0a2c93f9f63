import { weakMapMemoize } from '@reduxjs/toolkit';
import i18n from '../i18n';
import { createDateFormatters } from './dateFormatters';
import { createDurationFormatters } from './durations';
import { createNumberFormatters } from './numberFormatters';

/** Returns the number, date and duration formatters of `language`, memoized per language. */
export const createFormatters = weakMapMemoize(language => {
  const t = i18n.getFixedT(language, 'common');
  return {
    ...createNumberFormatters(language),
    ...createDateFormatters(language, t),
    ...createDurationFormatters(t),
  };
});
