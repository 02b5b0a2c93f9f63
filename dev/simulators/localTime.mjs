const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** Returns a function from epoch milliseconds to `{weekday: 1-7, time: 'HH:MM'}` in `timeZone`. */
export function createLocalTimeConverter(timeZone) {
  const formatter = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  return epochMs => {
    const { weekday, hour, minute } = Object.fromEntries(
      formatter.formatToParts(epochMs).map(({ type, value }) => [type, value]),
    );
    return {
      weekday: WEEKDAYS.indexOf(weekday) + 1,
      time: `${hour}:${minute}`,
    };
  };
}
