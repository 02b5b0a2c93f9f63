// Builds OCPI Session and CDR objects.
import { randomUUID } from 'node:crypto';
import { round } from '@turf/turf';
import { OCPI_PARTY } from '../../geodata/locations/tariffs.mjs';
import { calculateCost, measureUsage } from './metering.mjs';
import { getTimestamp } from './transport.mjs';

const buildChargingPeriod = (startTimestamp, volumesByType) => ({
  start_date_time: startTimestamp,
  dimensions: Object.entries(volumesByType).map(([type, volume]) => ({
    type,
    volume: round(volume, 4),
  })),
});

/** Returns the Session fields that change with time. */
export function buildMeterValues(chargePoint, startTimestamp) {
  const timestamp = getTimestamp();
  const startMs = Date.parse(startTimestamp);
  const elapsedMs = Date.parse(timestamp) - startMs;
  const usage = measureUsage(chargePoint.connector, elapsedMs);
  return {
    kwh: usage.kwh,
    charging_periods: [
      buildChargingPeriod(startTimestamp, {
        ENERGY: usage.kwh,
        POWER: usage.powerKw,
        STATE_OF_CHARGE: usage.batteryPercent,
      }),
    ],
    total_cost: calculateCost(chargePoint, startMs, usage),
    last_updated: timestamp,
  };
}

export function buildSession(chargePoint, authMethod, authorization) {
  const { token } = authorization;
  const startTimestamp = getTimestamp();
  return {
    ...OCPI_PARTY,
    id: randomUUID().toUpperCase(),
    status: 'ACTIVE',
    start_date_time: startTimestamp,
    cdr_token: {
      country_code: token.country_code,
      party_id: token.party_id,
      uid: token.uid,
      type: token.type,
      contract_id: token.contract_id,
    },
    auth_method: authMethod,
    authorization_reference: authorization.authorization_reference,
    location_id: chargePoint.location.id,
    evse_uid: chargePoint.evse.uid,
    connector_id: chargePoint.connector.id,
    currency: chargePoint.tariff.currency,
    ...buildMeterValues(chargePoint, startTimestamp),
  };
}

const buildCdrLocation = ({ location, evse, connector }) => ({
  id: location.id,
  name: location.name,
  address: location.address,
  city: location.city,
  postal_code: location.postal_code,
  country: location.country,
  coordinates: location.coordinates,
  evse_uid: evse.uid,
  evse_id: evse.evse_id,
  connector_id: connector.id,
  connector_standard: connector.standard,
  connector_format: connector.format,
  connector_power_type: connector.power_type,
});

export function buildCdr(chargePoint, session) {
  const { kwh, chargingHours, idleHours } = measureUsage(
    chargePoint.connector,
    Date.parse(session.end_date_time) - Date.parse(session.start_date_time),
  );
  return {
    ...OCPI_PARTY,
    id: randomUUID().toUpperCase(),
    start_date_time: session.start_date_time,
    end_date_time: session.end_date_time,
    session_id: session.id,
    cdr_token: session.cdr_token,
    auth_method: session.auth_method,
    authorization_reference: session.authorization_reference,
    cdr_location: buildCdrLocation(chargePoint),
    currency: session.currency,
    tariffs: [chargePoint.tariff],
    charging_periods: [
      buildChargingPeriod(session.start_date_time, {
        ENERGY: kwh,
        TIME: chargingHours,
        PARKING_TIME: idleHours,
      }),
    ],
    total_cost: session.total_cost,
    total_energy: kwh,
    total_time: round(chargingHours + idleHours, 4),
    total_parking_time: round(idleHours, 4),
    last_updated: getTimestamp(),
  };
}
