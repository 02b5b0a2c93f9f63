import { object, string } from 'yup';

/** The Netherlands and its neighbours first, then the rest of the EUROPE region. */
export const PLATE_COUNTRY_CODES =
  'NL BE DE LU FR AT BG CH CY CZ DK EE ES FI GB GR HR HU IE IS IT LI LT LV MT NO PL PT RO SE SI SK'.split(
    ' ',
  );

// The issued series: X is a letter and 9 is a digit.
const DUTCH_LAYOUTS = [
  'XX-99-99',
  '99-99-XX',
  '99-XX-99',
  'XX-99-XX',
  'XX-XX-99',
  '99-XX-XX',
  '99-XXX-9',
  '9-XXX-99',
  'XX-999-X',
  'X-999-XX',
  'XXX-99-X',
  'X-99-XXX',
  '9-XX-999',
  '999-XX-9',
];
const FOREIGN_PLATE_PATTERN = /^[0-9A-ZÄÅÖÜČŠŽ]{2,10}$/;
// Includes the typographic dashes and invisible characters of keyboards and pasted text.
const SEPARATOR_PATTERN = /[\s._\-·\u200B-\u2015]/g;

const normalizeLicensePlate = typedPlate =>
  typedPlate.toUpperCase().replace(SEPARATOR_PATTERN, '');

function findDutchLayout(licensePlate) {
  const characterClasses = licensePlate
    .replace(/[A-Z]/g, 'X')
    .replace(/\d/g, '9');
  return DUTCH_LAYOUTS.find(
    layout => layout.replace(/-/g, '') === characterClasses,
  );
}

/** Inserts the dashes of a Dutch plate. Other countries' plates have no known grouping. */
export function formatLicensePlate({ licensePlate, countryCode }) {
  const layout = countryCode === 'NL' && findDutchLayout(licensePlate);
  const characters = [...licensePlate];
  return layout
    ? layout.replace(/[X9]/g, () => characters.shift())
    : licensePlate;
}

export const licensePlateSchema = object({
  countryCode: string().required(),
  licensePlate: string()
    .transform(normalizeLicensePlate)
    .when('countryCode', {
      is: 'NL',
      then: schema =>
        schema.test('layout', 'sessions:plates.invalidDutch', value =>
          Boolean(findDutchLayout(value)),
        ),
      otherwise: schema =>
        schema.matches(FOREIGN_PLATE_PATTERN, 'sessions:plates.invalidForeign'),
    }),
});
