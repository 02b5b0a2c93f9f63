import { readGeodata } from '../../geodata/cache.mjs';
import { getTimestamp } from './transport.mjs';

/** The operator's Locations and Tariffs, with the current status of each EVSE. */
export function createNetwork(emsp) {
  const { locations, tariffs } = readGeodata('ocpi.json');
  const locationsById = new Map(locations.map(item => [item.id, item]));

  const startTimestamp = getTimestamp();
  for (const object of locations.flatMap(item => [item, ...item.evses])) {
    object.last_updated = startTimestamp;
  }

  /** Without `evseUid`, takes the first available EVSE; without `connectorId`, its first connector. */
  function findChargePoint(locationId, evseUid, connectorId) {
    const location = locationsById.get(locationId?.toUpperCase());
    const evse = location?.evses.find(({ uid, status }) =>
      evseUid ? uid === evseUid.toUpperCase() : status === 'AVAILABLE',
    );
    const connector = evse?.connectors.find(
      ({ id }) => !connectorId || id === connectorId,
    );
    if (!connector) {
      return null;
    }
    const tariff = tariffs.find(({ id }) => connector.tariff_ids.includes(id));
    return { location, evse, connector, tariff };
  }

  function setEvseStatus({ location, evse }, status) {
    evse.status = status;
    evse.last_updated = getTimestamp();
    location.last_updated = evse.last_updated;
    return emsp.pushEvseStatus(location, evse);
  }

  return { locations, tariffs, findChargePoint, setEvseStatus };
}
