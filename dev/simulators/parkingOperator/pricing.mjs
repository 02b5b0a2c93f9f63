import { round } from '@turf/turf';
import { readGeodata } from '../../geodata/cache.mjs';
import { createLocalTimeConverter } from '../localTime.mjs';

const MS_PER_MINUTE = 60_000;
// Applies to a zone that was imported from another file than the generated one.
const DEFAULT_ZONE = { tariffCentsPerHour: 400, openingHours: null };

const getLocalTime = createLocalTimeConverter('Europe/Amsterdam');

function isPaidMinute({ openingHours }, epochMs) {
  const { weekday, time } = getLocalTime(epochMs);
  return (
    !openingHours ||
    openingHours.some(
      period =>
        period.weekday === weekday &&
        period.startTime <= time &&
        time < period.endTime,
    )
  );
}

/** Returns a function that prices an ended APDS session in euros, per started paid minute. */
export function createFeeCalculator() {
  const zonesById = new Map(
    readGeodata('locations.geojson')
      .features.filter(({ properties }) => properties.type === 'park_zone')
      .map(({ properties }) => [properties.id, properties]),
  );

  return ({ hierarchyElement, actualStart, actualEnd }) => {
    const zone = zonesById.get(hierarchyElement.id) ?? DEFAULT_ZONE;
    const startMs = Date.parse(actualStart);
    const minuteStarts = Array.from(
      { length: Math.ceil((Date.parse(actualEnd) - startMs) / MS_PER_MINUTE) },
      (_, index) => startMs + index * MS_PER_MINUTE,
    );
    const paidMinuteCount = minuteStarts.filter(epochMs =>
      isPaidMinute(zone, epochMs),
    ).length;
    return round((paidMinuteCount * zone.tariffCentsPerHour) / 60 / 100, 2);
  };
}
