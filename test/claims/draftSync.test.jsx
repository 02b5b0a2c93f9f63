import { screen } from '@testing-library/react-native';
import { advanceTime, setAppState, triggerEvent } from '../renderApp';
import { getButton, pressButton } from '../userActions';
import {
  enterAmount,
  fillNewClaim,
  listClaimStatuses,
  renderFilledForm,
  reopenExpenses,
} from './claimActions';

const SERVER_ERROR = { status: 500, code: 'internal_error' };
const INVALID_RECEIPT = { status: 422, code: 'invalid_receipt' };

async function renderSavedDraft() {
  const app = await renderFilledForm();
  await triggerEvent(() => app.api.setOffline(true));
  await pressButton(app.user, 'Save as draft');
  return app;
}

function fillDisk({ keyValueStorage, crashReporter }) {
  keyValueStorage.setItem.mockRejectedValue(
    new Error('No space left on device'),
  );
  crashReporter.captureException.mockImplementation(() => {});
}

test('retries a server error after 5, 10 and 20 seconds', async () => {
  const { api, user } = await renderFilledForm();
  api.refuseOperation('createClaim', SERVER_ERROR);
  await pressButton(user, 'Submit claim');

  await advanceTime(36000);

  expect(api.getRequests('createClaim')).toHaveLength(4);
  expect(screen.getByText(/We will keep trying/)).toBeVisible();
});

test('retries at once when the app resumes', async () => {
  const { api, user } = await renderFilledForm();
  const stopRefusing = api.refuseOperation('createClaim', SERVER_ERROR);
  await pressButton(user, 'Submit claim');
  stopRefusing();

  await setAppState('background');
  await setAppState('active');

  expect(listClaimStatuses(api)).toEqual(['submitted']);
});

test('a refused draft shows the reason, and is not sent again', async () => {
  const app = await renderSavedDraft();
  app.api.refuseOperation('createClaim', {
    status: 403,
    code: 'budget_exhausted',
  });

  await triggerEvent(() => app.api.setOffline(false));
  await reopenExpenses(app);

  expect(
    getButton('Parking, € 12.50, Not sent, Budget for this service used up'),
  ).toBeVisible();
  expect(app.api.getRequests('createClaim')).toHaveLength(1);
});

test('a draft with a refused photo can be edited and submitted', async () => {
  const { api, user } = await renderFilledForm();
  const stopRefusing = api.refuseOperation('uploadReceipt', INVALID_RECEIPT);
  await pressButton(user, 'Submit claim');
  stopRefusing();

  await pressButton(user, 'Retake');
  await enterAmount('9,95');
  await pressButton(user, 'Submit claim');

  expect(api.state.claims).toMatchObject([
    { status: 'submitted', amountCents: 995 },
  ]);
});

test('a draft whose photo is gone asks for a new one', async () => {
  const { api, platform } = await renderSavedDraft();
  platform.controls.storedFiles.clear();

  await triggerEvent(() => api.setOffline(false));

  expect(
    getButton(/Not sent, The photo is no longer on this phone/),
  ).toBeVisible();
});

test('a full disk keeps the form open, and does not say that it saved', async () => {
  const { api, platform, user } = await renderFilledForm();
  await triggerEvent(() => api.setOffline(true));
  fillDisk(platform);

  await pressButton(user, 'Save as draft');

  expect(screen.getByText(/^The claim was not saved/)).toBeVisible();
  expect(screen.queryByText('Saved as a draft')).toBeNull();
});

test('a full disk does not lose a draft that was saved', async () => {
  const app = await renderSavedDraft();
  fillDisk(app.platform);
  await fillNewClaim(app.user);

  await reopenExpenses(app);
  await triggerEvent(() => app.api.setOffline(false));
  await reopenExpenses(app);

  expect(listClaimStatuses(app.api)).toEqual(['submitted']);
  expect(screen.queryByText('Not submitted yet')).toBeNull();
});

test('an unreadable cache does not hide a saved draft', async () => {
  const app = await renderSavedDraft();
  const { storedItems } = app.platform.controls;
  [...storedItems.keys()]
    .filter(key => /^cache:.*Claim/.test(key))
    .forEach(key => storedItems.set(key, '{"trunc'));

  await reopenExpenses(app);

  expect(getButton('Parking, € 12.50, Draft, Today')).toBeVisible();
});
