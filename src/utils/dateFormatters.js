import dutchLocale from 'dayjs/locale/nl';
import { addDays, getAmsterdamDate, toAmsterdamTime } from './dates';

const DAYJS_LOCALES = { en: 'en', nl: dutchLocale };

const isInCurrentYear = value =>
  toAmsterdamTime(value).year() === toAmsterdamTime(Date.now()).year();

/** Every formatter takes what `toAmsterdamTime` takes, and prints Europe/Amsterdam time. */
export function createDateFormatters(language, t) {
  // dayjs ends Dutch abbreviations with a full stop, which the app omits.
  const formatPattern = (value, pattern) =>
    toAmsterdamTime(value)
      .locale(DAYJS_LOCALES[language])
      .format(pattern)
      .replace(/\./g, '');

  const formatWithOptionalYear = (value, pattern) =>
    formatPattern(value, isInCurrentYear(value) ? pattern : `${pattern} YYYY`);

  const formatTime = value => formatPattern(value, 'HH:mm');

  function formatDay(value) {
    const today = getAmsterdamDate();
    const relativeDayKey = {
      [addDays(today, -1)]: 'days.yesterday',
      [today]: 'days.today',
      [addDays(today, 1)]: 'days.tomorrow',
    }[getAmsterdamDate(value)];
    return relativeDayKey
      ? t(relativeDayKey)
      : formatWithOptionalYear(value, 'ddd D MMM');
  }

  function formatMonth(value) {
    const month = formatPattern(value, 'MMMM YYYY');
    return month[0].toUpperCase() + month.slice(1);
  }

  return {
    formatTime,
    formatDay,
    formatDayTime: value => `${formatDay(value)} ${formatTime(value)}`,
    formatDate: value => formatWithOptionalYear(value, 'D MMMM'),
    formatMonth,
    formatMonthName: (value, { isShort = false } = {}) =>
      formatPattern(value, isShort ? 'MMM' : 'MMMM'),
  };
}
