import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { advanceTime, renderApp, triggerEvent } from '../renderApp';
import { pressButton } from '../userActions';
import {
  planRoute,
  renderMapInUtrecht,
  searchDestination,
  waitForDebounce,
} from './mapActions';

test('typing a name sends one search, with an approximate position', async () => {
  const { api, user, platform } = await renderApp();
  await triggerEvent(() =>
    platform.controls.setPosition({ lat: 52.08764, lon: 5.10603 }),
  );

  await searchDestination(user, ' Eindh ');

  expect(
    api.getRequests('searchDestinations').map(({ query }) => query),
  ).toEqual([{ q: 'Eindh', lat: 52.09, lon: 5.11 }]);
});

test('the search key chooses the first suggestion', async () => {
  const { user } = await renderMapInUtrecht();
  await searchDestination(user, 'Eindh');

  await user.type(screen.getByLabelText('Where to?'), '', {
    submitEditing: true,
  });
  await advanceTime(0);

  expect(screen.getByTestId('map-polyline')).toBeOnTheScreen();
});

test('a search without results says so', async () => {
  const { user } = await renderApp();

  await searchDestination(user, 'Xyzzy');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

test('a geocoder outage has its own message and a retry', async () => {
  const api = createFakeApi();
  const stopRefusing = api.refuseOperation('searchDestinations', {
    status: 503,
    code: 'search_unavailable',
  });
  const { user } = await renderApp({ api });
  await searchDestination(user, 'Eindh');
  expect(screen.getByText(/^Search is/)).toBeOnTheScreen();

  stopRefusing();
  await pressButton(user, 'Try again');

  expect(screen.getByRole('button', { name: /Eindhoven/ })).toBeOnTheScreen();
});

test('without a position the search asks for a starting point', async () => {
  const { api, user } = await renderApp();
  await planRoute(user, 'Eindhoven');

  await user.type(screen.getByLabelText('Where from?'), 'Utr');
  await waitForDebounce();
  await pressButton(user, /Utrecht/);

  expect(api.getRequests('getRoute')[0].query).toMatchObject({
    originLat: 52.09,
    originLon: 5.11,
    destinationLat: 51.44,
    destinationLon: 5.47,
  });
});

test('a destination is offered again after a restart', async () => {
  const { user, restartApp } = await renderMapInUtrecht();
  await planRoute(user, 'Eindhoven');
  await restartApp();

  await pressButton(user, 'Where to?');

  expect(screen.getByRole('button', { name: /Eindhoven/ })).toBeOnTheScreen();
});

test('recent destinations can be cleared', async () => {
  const { user } = await renderMapInUtrecht();
  await planRoute(user, 'Eindhoven');
  await pressButton(user, 'Eindhoven');

  await pressButton(user, 'Clear recent destinations');

  expect(screen.queryByRole('button', { name: /Eindhoven/ })).toBeNull();
});
