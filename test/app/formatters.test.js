import {
  addDays,
  getAmsterdamDate,
  toAmsterdamTime,
} from '../../src/utils/dates';
import { formatTimer } from '../../src/utils/durations';
import { createFormatters } from '../../src/utils/formatters';
import { getInitials } from '../../src/utils/initials';

const HOUR_MS = 3600000;

test.each([
  ['formatEuroCents', [123456], '€ 1,234.56', '€ 1.234,56'],
  ['formatEuroCents', [-1250], '−€ 12.50', '−€ 12,50'],
  ['formatEuroCents', [40000, { trimsWholeEuros: true }], '€ 400', '€ 400'],
  [
    'formatEuroCents',
    [12040, { trimsWholeEuros: true }],
    '€ 120.40',
    '€ 120,40',
  ],
  ['formatEuroCents', [194.9, { fractionDigits: 3 }], '€ 1.949', '€ 1,949'],
  ['formatEuroCents', [79, { currency: 'GBP' }], 'GBP 0.79', 'GBP 0,79'],
  ['formatNumber', [41.24, 1], '41.2', '41,2'],
  ['formatDistance', [648], '650 m', '650 m'],
  ['formatDistance', [997], '1 km', '1 km'],
  ['formatDistance', [2460], '2.5 km', '2,5 km'],
  ['formatDistance', [125400], '125 km', '125 km'],
  ['formatDuration', [1740], '29 min', '29 min'],
  ['formatDuration', [3599], '1 h', '1 u'],
  ['formatDuration', [7800], '2 h 10 min', '2 u 10 min'],
  ['formatAge', ['2027-01-10T08:40:30Z'], 'just now', 'zojuist'],
  ['formatAge', ['2027-01-10T08:36:00Z'], '5 min ago', '5 min geleden'],
  ['formatAge', ['2027-01-07T08:00:00Z'], '3 days ago', '3 dagen geleden'],
  ['formatDayTime', ['2027-01-09T23:30:00Z'], 'Today 00:30', 'Vandaag 00:30'],
  ['formatDay', ['2027-01-09'], 'Yesterday', 'Gisteren'],
  ['formatDay', ['2027-01-08'], 'Fri 8 Jan', 'vr 8 jan'],
  ['formatDate', ['2026-12-31'], '31 December 2026', '31 december 2026'],
  ['formatMonth', ['2027-01'], 'January 2027', 'Januari 2027'],
  ['formatMonthName', ['2026-12-31T23:30:00Z'], 'January', 'januari'],
])(
  '%s(%j) gives %p in English and %p in Dutch',
  (formatterName, parameters, expectedEnglish, expectedDutch) => {
    const texts = ['en', 'nl'].map(language => {
      const formatValue = createFormatters(language)[formatterName];
      return formatValue(...parameters).replaceAll('\u00A0', ' ');
    });

    expect(texts).toEqual([expectedEnglish, expectedDutch]);
  },
);

test('toAmsterdamTime agrees with the time zone database for every hour of two years', () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Amsterdam',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const instants = Array.from(
    { length: 2 * 365 * 24 },
    (_, index) => Date.UTC(2026, 0, 1) + index * HOUR_MS,
  );

  const mismatches = instants.filter(
    instant =>
      toAmsterdamTime(instant).format('YYYY-MM-DD HH:mm') !==
      reference.format(instant),
  );

  expect(mismatches).toEqual([]);
});

test('today is already the next date at 00:30 in Amsterdam', () => {
  jest.setSystemTime(new Date('2027-06-30T22:30:00Z'));

  expect(getAmsterdamDate()).toBe('2027-07-01');
});

test('addDays counts calendar days across a clock change', () => {
  expect(addDays('2027-01-10', -90)).toBe('2026-10-12');
});

test.each([
  [1112, '0:18:32'],
  [90061, '25:01:01'],
  [-2, '0:00:00'],
])('formatTimer(%d) gives %p', (seconds, expectedText) => {
  expect(formatTimer(seconds)).toBe(expectedText);
});

test.each([
  ['Sanne de Vries', 'SV'],
  [' émile ', 'É'],
])('getInitials(%p) gives %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
