const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const MONDAY_TO_SATURDAY = [...MONDAY_TO_FRIDAY, 6];
const SUNDAY = [7];
const EVERY_DAY = [...MONDAY_TO_SATURDAY, ...SUNDAY];

const buildPeriods = (weekdays, startTime, endTime) =>
  weekdays.map(weekday => ({ weekday, startTime, endTime }));

export const OPENING_HOURS = {
  always: buildPeriods(EVERY_DAY, '00:00', '24:00'),
  dayAndEvening: buildPeriods(EVERY_DAY, '06:00', '23:00'),
  workdays: buildPeriods(MONDAY_TO_FRIDAY, '09:00', '18:00'),
  retail: [
    ...buildPeriods(MONDAY_TO_SATURDAY, '08:00', '21:00'),
    ...buildPeriods(SUNDAY, '12:00', '18:00'),
  ],
};
