import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton } from '../userActions';

const INPUT_PAUSE_MS = 500;

export function renderExpenses({
  claims = [],
  api = createFakeApi(),
  ...options
} = {}) {
  api.state.claims = claims;
  return renderApp({ api, tab: 'Expenses', ...options });
}

export async function reopenExpenses({ user, restartApp }) {
  await restartApp();
  await user.press(screen.getByRole('tab', { name: 'Expenses' }));
  await advanceTime(0);
}

export async function enterAmount(text) {
  fireEvent.changeText(screen.getByLabelText('Amount including VAT'), text);
  await advanceTime(INPUT_PAUSE_MS);
  await advanceTime(0);
}

export async function selectDate(user, date) {
  await pressButton(user, /^Date/);
  fireEvent(screen.getByTestId('date-picker'), 'change', date);
  await advanceTime(0);
}

/** Photographs a receipt, and fills in € 12.50 for parking today. */
export async function fillNewClaim(user) {
  await pressButton(user, 'New claim');
  await enterAmount('12.50');
  await user.press(screen.getByRole('radio', { name: 'Parking' }));
}

export async function renderFilledForm(options) {
  const app = await renderExpenses(options);
  await fillNewClaim(app.user);
  return app;
}

export const listClaimStatuses = api =>
  api.state.claims.map(claim => claim.status);

export const listDraftPhotos = platform =>
  [...platform.controls.storedFiles.keys()].filter(path =>
    path.startsWith('drafts/'),
  );
