const MONTHS_PER_QUARTER = 3;

const getMonthId = (year, monthIndex) =>
  `${year}-${String(monthIndex + 1).padStart(2, '0')}`;

/** A period's `id` is the API's `period`; `firstMonth` is `YYYY-MM`. */
export function listMonthPeriods(year) {
  return Array.from({ length: 12 }, (_, index) => {
    const id = getMonthId(year, index);
    return { id, year, firstMonth: id };
  });
}

export function listQuarterPeriods(year) {
  return [1, 2, 3, 4].map((quarter, index) => ({
    id: `${year}-Q${quarter}`,
    year,
    quarter,
    firstMonth: getMonthId(year, index * MONTHS_PER_QUARTER),
  }));
}

export const hasPeriodStarted = (period, isoDate) =>
  period.firstMonth <= isoDate;

/** The quarter for which a VAT return is due on `isoDate`. */
export function getPreviousQuarter(isoDate) {
  const year = Number(isoDate.slice(0, 4));
  const startedQuarters = [year - 1, year]
    .flatMap(listQuarterPeriods)
    .filter(period => hasPeriodStarted(period, isoDate));
  return startedQuarters[startedQuarters.length - 2];
}
