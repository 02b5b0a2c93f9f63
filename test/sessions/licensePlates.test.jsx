import { screen } from '@testing-library/react-native';
import {
  formatLicensePlate,
  licensePlateSchema,
} from '../../src/utils/licensePlates';
import { getButton, pressButton, pressControl } from '../userActions';
import {
  createApiWithPlates,
  listStartBodies,
  renderStartPanel,
} from './sessionActions';

async function renderPlateSheet(licensePlates) {
  const app = await renderStartPanel('park', {
    api: createApiWithPlates(licensePlates),
  });
  await pressButton(app.user, /Licence plate/);
  return app;
}

async function addPlate(user, typedPlate) {
  await user.type(screen.getByLabelText('New licence plate'), typedPlate);
  await pressButton(user, 'Add licence plate');
}

test.each([
  ['x999xx', 'X-999-XX'],
  [' 12 abc 3 ', '12-ABC-3'],
  ['ab–cd–12', 'AB-CD-12'],
  ['1234-AB', '12-34-AB'],
  ['gbb.01.b', 'GBB-01-B'],
])('reads "%s" as %s', (licensePlate, expectedPlate) => {
  const plate = licensePlateSchema.validateSync({
    licensePlate,
    countryCode: 'NL',
  });

  expect(formatLicensePlate(plate)).toBe(expectedPlate);
});

test('asks for a plate instead of starting without one', async () => {
  const { api, user } = await renderStartPanel('park', {
    api: createApiWithPlates([]),
  });

  await pressButton(user, 'Start parking');

  expect(screen.getByLabelText('New licence plate')).toBeOnTheScreen();
  expect(listStartBodies(api)).toEqual([]);
});

test('selects a plate once it is added', async () => {
  const { user } = await renderPlateSheet(['X999XX']);

  await addPlate(user, '12 abc 3');

  expect(getButton(/Licence plate/)).toHaveTextContent(/12-ABC-3/);
});

test('refuses a plate that fits no Dutch series', async () => {
  const { api, user } = await renderPlateSheet([]);

  await addPlate(user, '1-ABC-234');

  expect(screen.getByText(/Enter a Dutch plate/)).toBeOnTheScreen();
  expect(api.state.licensePlates).toEqual([]);
});

test('parks with a foreign plate and its country', async () => {
  const { api, user } = await renderPlateSheet([]);
  await pressControl(user, 'radio', 'BE');
  await addPlate(user, '1-abc-234');

  await pressButton(user, 'Start parking');

  expect(listStartBodies(api)).toMatchObject([
    { licensePlate: '1ABC234', licensePlateCountryCode: 'BE' },
  ]);
});

test('parks with the saved plate that the driver chose', async () => {
  const { api, user } = await renderPlateSheet(['X999XX', '12ABC3']);
  await pressControl(user, 'radio', '12-ABC-3');

  await pressButton(user, 'Start parking');

  expect(listStartBodies(api)).toMatchObject([{ licensePlate: '12ABC3' }]);
});

test('selects the next plate when the selected one is deleted', async () => {
  const { user } = await renderPlateSheet(['X999XX', '12ABC3']);

  await pressButton(user, 'Delete X-999-XX');

  expect(
    await screen.findByRole('radio', { name: '12-ABC-3', checked: true }),
  ).toBeOnTheScreen();
});
