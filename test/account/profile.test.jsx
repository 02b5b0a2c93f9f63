import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { renderApp, triggerEvent } from '../renderApp';
import { pressButton } from '../userActions';
import { fillField } from './accountActions';

async function renderProfile(options) {
  const app = await renderApp(options);
  await pressButton(app.user, 'Profile');
  return app;
}

async function changePassword(user, currentPassword, newPassword) {
  await pressButton(user, 'Change password');
  await fillField(user, 'Current password', currentPassword);
  await fillField(user, 'New password', newPassword);
  await pressButton(user, 'Save password');
}

test('switches the language before the server replies', async () => {
  const { api, user } = await renderProfile();
  api.setLatency(5000);

  await user.press(screen.getByRole('radio', { name: 'Nederlands' }));

  expect(screen.getByRole('heading', { name: 'Taal' })).toBeOnTheScreen();
});

test('restores the language and says why when saving it fails', async () => {
  const { api, user } = await renderProfile();
  api.refuseOperation('updateMe', { status: 500, code: 'internal_error' });

  await user.press(screen.getByRole('radio', { name: 'Nederlands' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /went wrong on our side/,
  );
  expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('disables the settings while offline', async () => {
  const { api } = await renderProfile();

  await triggerEvent(() => api.setOffline(true));

  expect(screen.getByRole('radio', { name: 'Nederlands' })).toBeDisabled();
  expect(
    screen.getByRole('switch', { name: 'Background location' }),
  ).toBeDisabled();
});

test('changes the name', async () => {
  const { user } = await renderProfile();

  await pressButton(user, 'Change name');
  await fillField(user, 'First and last name', 'Sanne de Vries');
  await pressButton(user, 'Save');

  expect(await screen.findByText('Sanne de Vries')).toBeOnTheScreen();
});

test('discards a name that was not saved', async () => {
  const { user } = await renderProfile();
  await pressButton(user, 'Change name');
  await fillField(user, 'First and last name', 'Sanne de');

  await pressButton(user, 'Close');
  await pressButton(user, 'Change name');

  expect(screen.getByLabelText('First and last name')).toHaveDisplayValue(
    'Sanne Visser',
  );
});

test('changes the password', async () => {
  const { api, user } = await renderProfile();

  await changePassword(user, 'correct horse', 'a longer sentence');

  expect(
    await screen.findByText('Your password has been saved'),
  ).toBeOnTheScreen();
  expect(api.state.password).toBe('a longer sentence');
});

test.each([
  ['wrong', 'a longer sentence', 'Your current password is incorrect.'],
  ['correct horse', '123456789', 'Use at least 10 characters.'],
])(
  'refuses to change password %p to %p',
  async (currentPassword, newPassword, expectedMessage) => {
    const { user } = await renderProfile();

    await changePassword(user, currentPassword, newPassword);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  },
);

test('sets a first password without asking for a current one', async () => {
  const api = createFakeApi();
  api.state.user.hasPassword = false;
  const { user } = await renderProfile({ api });

  await pressButton(user, 'Set a password');
  await fillField(user, 'New password', 'a longer sentence');
  await pressButton(user, 'Save password');

  expect(
    await screen.findByRole('button', { name: 'Change password' }),
  ).toBeOnTheScreen();
});
