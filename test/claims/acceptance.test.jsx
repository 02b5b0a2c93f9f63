import { screen, within } from '@testing-library/react-native';
import { triggerEvent } from '../renderApp';
import { getButton, pressButton } from '../userActions';
import {
  fillNewClaim,
  listClaimStatuses,
  renderExpenses,
  renderFilledForm,
  selectDate,
} from './claimActions';

test('acceptance check 5: a photographed receipt is listed as submitted with a thumbnail', async () => {
  const { user, platform } = await renderExpenses();
  expect(screen.getByText('No claims yet')).toBeVisible();

  await fillNewClaim(user);
  await pressButton(user, 'Submit claim');

  const row = getButton('Parking, € 12.50, Submitted, Today');
  expect(
    await within(row).findByRole('img', { name: 'Receipt' }),
  ).toBeVisible();
  expect(platform.images.takePhoto).toHaveBeenCalledTimes(1);
});

test('acceptance check 6: an offline claim is saved as a draft and sent on reconnect', async () => {
  const { api, user } = await renderExpenses();
  await triggerEvent(() => api.setOffline(true));
  await fillNewClaim(user);
  await pressButton(user, 'Save as draft');
  expect(getButton('Parking, € 12.50, Draft, Today')).toBeVisible();

  await triggerEvent(() => api.setOffline(false));

  expect(getButton('Parking, € 12.50, Submitted, Today')).toBeVisible();
  expect(listClaimStatuses(api)).toEqual(['submitted']);
});

test('acceptance check 7: a date tomorrow shows an error and disables Submit', async () => {
  const { user } = await renderFilledForm();

  await selectDate(user, '2027-01-11');

  expect(screen.getByText('The date cannot be in the future.')).toBeVisible();
  expect(getButton('Submit claim')).toBeDisabled();
});
