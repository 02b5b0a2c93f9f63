import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const ISO_DATE_FORMAT = 'YYYY-MM-DD';
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}(-\d{2})?$/;

// EU clocks change at 01:00 UTC on the last Sunday of March and October (Directive 2000/84/EC).
function getClockChange(year, month) {
  const lastDay = dayjs.utc(`${year}-${month}-31T01:00:00Z`);
  return lastDay.subtract(lastDay.day(), 'day');
}

/**
 * Returns a UTC-mode dayjs whose fields read as the Europe/Amsterdam wall clock. The offset is
 * computed here because dayjs's timezone plugin returns wrong dates on Hermes.
 *
 * @param {string | number | Date} value An instant, or a calendar `YYYY-MM-DD` or `YYYY-MM`.
 */
export function toAmsterdamTime(value) {
  const instant = dayjs.utc(value);
  if (CALENDAR_DATE_PATTERN.test(value)) {
    return instant;
  }
  const isSummerTime =
    !instant.isBefore(getClockChange(instant.year(), '03')) &&
    instant.isBefore(getClockChange(instant.year(), '10'));
  return instant.add(isSummerTime ? 2 : 1, 'hour');
}

/** Returns the Europe/Amsterdam date of `value` as `YYYY-MM-DD`. */
export function getAmsterdamDate(value = Date.now()) {
  return toAmsterdamTime(value).format(ISO_DATE_FORMAT);
}

export function addDays(isoDate, dayCount) {
  return dayjs.utc(isoDate).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}
