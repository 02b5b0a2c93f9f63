const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86400;

function splitDuration(totalSeconds) {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  return {
    hours: Math.floor(wholeSeconds / SECONDS_PER_HOUR),
    minutes: Math.floor((wholeSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE),
    seconds: wholeSeconds % SECONDS_PER_MINUTE,
  };
}

const padTwoDigits = value => String(value).padStart(2, '0');

/** Formats `totalSeconds` as `H:MM:SS`. */
export function formatTimer(totalSeconds) {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

export function createDurationFormatters(t) {
  function formatDuration(totalSeconds) {
    const roundedSeconds =
      Math.round(totalSeconds / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE;
    const { hours, minutes } = splitDuration(roundedSeconds);
    const hoursText = t('duration.hours', { hours });
    const minutesText = t('duration.minutes', { minutes });
    if (hours === 0) {
      return minutesText;
    }
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  function formatLargestUnit(totalSeconds) {
    if (totalSeconds >= SECONDS_PER_DAY) {
      return t('duration.days', {
        count: Math.floor(totalSeconds / SECONDS_PER_DAY),
      });
    }
    const { hours, minutes } = splitDuration(totalSeconds);
    return hours > 0
      ? t('duration.hours', { hours })
      : t('duration.minutes', { minutes });
  }

  function formatAge(timestamp) {
    const ageSeconds = (Date.now() - new Date(timestamp).getTime()) / 1000;
    return ageSeconds < SECONDS_PER_MINUTE
      ? t('age.now')
      : t('age.past', { duration: formatLargestUnit(ageSeconds) });
  }

  return { formatDuration, formatAge };
}
