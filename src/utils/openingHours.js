const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

// For a parking zone, the API's `open` means paid and `closed` means free.
const STATE_NAMES = {
  park_zone: { open: 'paid', closed: 'free' },
  default: { open: 'open', closed: 'closed' },
};
const STATE_TONES = {
  open: 'success',
  closed: 'error',
  paid: 'warning',
  free: 'success',
};

function describeChange({ dayOffset, weekday, localTime }, t) {
  if (dayOffset === 0) {
    return localTime;
  }
  if (dayOffset === 1) {
    return localTime === '00:00'
      ? t('hours.midnight')
      : t('hours.tomorrow', { localTime });
  }
  return `${t(`weekdays.${weekday}`)} ${localTime}`;
}

/** Returns a badge's `{label, tone}`. A cached state that has expired at `nowMs` is unknown. */
export function describeOpeningState(
  { type, openingState: { status, nextChange } },
  nowMs,
  t,
) {
  const hasExpired =
    nextChange !== null && Date.parse(nextChange.timestamp) <= nowMs;
  if (status === 'unknown' || hasExpired) {
    return {
      label: t(type === 'park_zone' ? 'hours.paidUnknown' : 'hours.unknown'),
      tone: 'neutral',
    };
  }
  const stateName = (STATE_NAMES[type] ?? STATE_NAMES.default)[status];
  return {
    label: nextChange
      ? t(`hours.${stateName}Until`, { time: describeChange(nextChange, t) })
      : t(`hours.${stateName}`),
    tone: STATE_TONES[stateName],
  };
}

function describeDay(openingHours, weekday) {
  const periods = openingHours
    .filter(period => period.weekday === weekday)
    .map(({ startTime, endTime }) => `${startTime}–${endTime}`);
  return periods.sort().join(', ') || null;
}

/** Returns `{days, hours}` for each run of equal weekdays; `hours` is null without a period. */
export function describeWeeklyHours(openingHours, t) {
  const runs = [];
  for (const weekday of WEEKDAYS) {
    const hours = describeDay(openingHours, weekday);
    const lastRun = runs[runs.length - 1];
    if (lastRun?.hours === hours) {
      lastRun.weekdayRange[1] = weekday;
    } else {
      runs.push({ weekdayRange: [weekday], hours });
    }
  }
  return runs.map(({ weekdayRange, hours }) => ({
    days: weekdayRange.map(weekday => t(`weekdays.${weekday}`)).join('–'),
    hours,
  }));
}
