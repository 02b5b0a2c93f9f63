import { SERVICE_BY_LOCATION_TYPE, SERVICE_ICONS } from '../config/services';

export function getTypeAppearance(type) {
  const service = SERVICE_BY_LOCATION_TYPE[type];
  return { icon: SERVICE_ICONS[service], tone: service };
}

/** A charge location without an available charge point is gray. */
export function getMarkerAppearance({ type, availableCount }) {
  const { icon, tone } = getTypeAppearance(type);
  return { icon, tone: availableCount === 0 ? 'neutral' : tone };
}

export function getAvailabilityTone({ availableCount, evseCount }) {
  if (availableCount === 0) {
    return 'neutral';
  }
  return availableCount / evseCount < 0.5 ? 'warning' : 'success';
}
