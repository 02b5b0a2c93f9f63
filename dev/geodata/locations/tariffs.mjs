import * as turf from '@turf/turf';

const VAT_PERCENTAGE = 21;

export const OCPI_PARTY = { country_code: 'NL', party_id: 'SIM' };
export const LAST_UPDATED = '2026-01-01T00:00:00Z';

/** OCPI prices exclude VAT; `centsIncludingVat` is the price that the driver sees. */
function buildElement(type, centsIncludingVat, restrictions) {
  const price = turf.round(centsIncludingVat / (100 + VAT_PERCENTAGE), 4);
  return {
    price_components: [{ type, price, vat: VAT_PERCENTAGE, step_size: 1 }],
    restrictions,
  };
}

function buildTariff(id, ...elements) {
  return {
    ...OCPI_PARTY,
    id,
    currency: 'EUR',
    elements,
    last_updated: LAST_UPDATED,
  };
}

const buildEnergyTariffs = (prefix, centsPerKwhValues) =>
  centsPerKwhValues.map(cents =>
    buildTariff(`${prefix}-${cents}`, buildElement('ENERGY', cents)),
  );

export const AC_TARIFFS = [
  ...buildEnergyTariffs('AC', [36, 39, 42, 44, 47, 52, 58]),
  buildTariff(
    'AC-START-FEE',
    buildElement('ENERGY', 38),
    buildElement('FLAT', 50),
  ),
  buildTariff(
    'AC-TIME-FEE',
    buildElement('ENERGY', 35),
    buildElement('TIME', 60),
  ),
  buildTariff(
    'AC-NIGHT-RATE',
    buildElement('ENERGY', 33, { start_time: '23:00', end_time: '07:00' }),
    buildElement('ENERGY', 46),
  ),
];

export const DC_TARIFFS = [
  ...buildEnergyTariffs('DC', [62, 65, 69, 74, 79, 86]),
  buildTariff(
    'DC-IDLE-FEE',
    buildElement('ENERGY', 64),
    buildElement('FLAT', 35),
    buildElement('PARKING_TIME', 1200),
  ),
];
