// Usage and cost are functions of the elapsed time, so a session continues across a restart.
import { round } from '@turf/turf';
import { createLocalTimeConverter } from '../localTime.mjs';

const MS_PER_HOUR = 3_600_000;
const BATTERY_CAPACITY_KWH = 77;
const INITIAL_BATTERY_KWH = 21;
const MAX_VEHICLE_POWER_KW = 92;
// Energy flows faster than real time, so that the meter visibly advances.
const ENERGY_SPEED_FACTOR = 20;

export function measureUsage(connector, elapsedMs) {
  const totalHours = elapsedMs / MS_PER_HOUR;
  const powerKw = Math.min(
    connector.max_electric_power / 1000,
    MAX_VEHICLE_POWER_KW,
  );
  const kwhPerHour = powerKw * ENERGY_SPEED_FACTOR;
  const chargingHours = Math.min(
    totalHours,
    (BATTERY_CAPACITY_KWH - INITIAL_BATTERY_KWH) / kwhPerHour,
  );
  const kwh = round(chargingHours * kwhPerHour, 3);
  const idleHours = totalHours - chargingHours;
  return {
    kwh,
    chargingHours,
    idleHours,
    powerKw: idleHours > 0 ? 0 : powerKw,
    batteryPercent: round(
      (100 * (INITIAL_BATTERY_KWH + kwh)) / BATTERY_CAPACITY_KWH,
    ),
  };
}

function matchesRestrictions(restrictions, time) {
  if (!restrictions) {
    return true;
  }
  const { start_time: startTime, end_time: endTime } = restrictions;
  return startTime < endTime
    ? startTime <= time && time < endTime
    : startTime <= time || time < endTime;
}

/** Returns an OCPI Price, from the tariff elements that apply at `startMs`. */
export function calculateCost({ location, tariff }, startMs, usage) {
  const { time } = createLocalTimeConverter(location.time_zone)(startMs);
  const components = tariff.elements
    .filter(element => matchesRestrictions(element.restrictions, time))
    .flatMap(element => element.price_components);
  const volumesByType = {
    FLAT: 1,
    ENERGY: usage.kwh,
    TIME: usage.chargingHours,
    PARKING_TIME: usage.idleHours,
  };

  let netCost = 0;
  let vatAmount = 0;
  for (const [type, volume] of Object.entries(volumesByType)) {
    const component = components.find(item => item.type === type);
    if (component) {
      netCost += volume * component.price;
      vatAmount += (volume * component.price * component.vat) / 100;
    }
  }
  return {
    excl_vat: round(netCost, 4),
    incl_vat: round(netCost + vatAmount, 4),
  };
}
