import { fireEvent, screen } from '@testing-library/react-native';
import { signInWithPassword } from '../account/accountActions';
import { createUser, revokeTokens } from '../fakeApi/accountRoutes';
import { advanceTime, triggerEvent } from '../renderApp';
import { getButton, pressButton } from '../userActions';
import {
  enterAmount,
  listClaimStatuses,
  listDraftPhotos,
  renderFilledForm,
  reopenExpenses,
} from './claimActions';

const LATENCY_MS = 1000;
const FIRST_BACKOFF_MS = 5000;

function expectOneSubmittedClaim({ api, platform }) {
  expect(listClaimStatuses(api)).toEqual(['submitted']);
  expect(getButton(/^Parking, €\s12.50/)).toHaveAccessibleName(/Submitted/);
  expect(listDraftPhotos(platform)).toEqual([]);
}

test('a double tap submits one claim', async () => {
  const app = await renderFilledForm();
  const submitButton = getButton('Submit claim');

  await triggerEvent(() => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  expectOneSubmittedClaim(app);
  expect(app.api.getRequests('uploadReceipt')).toHaveLength(1);
});

test('losing the connection before the first request gives one claim', async () => {
  const app = await renderFilledForm();
  const submitButton = getButton('Submit claim');
  await triggerEvent(() => {
    fireEvent.press(submitButton);
    app.api.setReachable(false);
  });
  expect(screen.getByText('Saved as a draft')).toBeVisible();

  await triggerEvent(() => app.api.setReachable(true));
  await advanceTime(FIRST_BACKOFF_MS);

  expectOneSubmittedClaim(app);
});

test('closing the app before the first request gives one claim', async () => {
  const app = await renderFilledForm();
  await triggerEvent(() => app.api.setOffline(true));
  await pressButton(app.user, 'Save as draft');

  await reopenExpenses(app);
  await triggerEvent(() => app.api.setOffline(false));

  expectOneSubmittedClaim(app);
});

describe.each(['createClaim', 'uploadReceipt'])(
  'after the server has handled %s',
  operationId => {
    async function submitUntilReply() {
      const app = await renderFilledForm();
      app.api.setLatency(LATENCY_MS, operationId);
      await pressButton(app.user, 'Submit claim');
      app.api.setLatency(0);
      return app;
    }

    test('losing the connection gives one claim', async () => {
      const app = await submitUntilReply();

      await triggerEvent(() => app.api.setOffline(true));
      await advanceTime(LATENCY_MS);
      await triggerEvent(() => app.api.setOffline(false));

      expectOneSubmittedClaim(app);
      expect(app.api.getRequests(operationId)).toHaveLength(2);
    });

    test('closing the app gives one claim', async () => {
      const app = await submitUntilReply();

      await reopenExpenses(app);

      expectOneSubmittedClaim(app);
      expect(app.api.getRequests(operationId)).toHaveLength(2);
    });
  },
);

test('an edit after a lost reply is reported, and creates no second claim', async () => {
  const { api, user } = await renderFilledForm();
  api.dropNextReply('uploadReceipt');
  await pressButton(user, 'Submit claim');
  await pressButton(user, 'Parking, € 12.50, Draft, Today');

  await enterAmount('15');
  await pressButton(user, 'Submit claim');

  expect(
    screen.getByRole('alert', {
      name: /^Already submitted, without your last changes/,
    }),
  ).toBeVisible();
  expect(api.state.claims).toMatchObject([{ amountCents: 1250 }]);
});

test('a draft that is deleted between the two requests is not submitted', async () => {
  const { api, user } = await renderFilledForm();
  await triggerEvent(() => api.setOffline(true));
  await pressButton(user, 'Save as draft');
  await pressButton(user, 'Parking, € 12.50, Draft, Today');
  api.setLatency(LATENCY_MS, 'createClaim');
  await triggerEvent(() => api.setOffline(false));

  await pressButton(user, 'Delete draft');
  await pressButton(user, 'Delete');
  await advanceTime(LATENCY_MS);

  expect(listClaimStatuses(api)).toEqual(['draft']);
  expect(screen.getByText('No claims yet')).toBeVisible();
});

test('a receipt is not uploaded as a user who signed in between the two requests', async () => {
  const { api, user } = await renderFilledForm();
  api.setLatency(10000, 'createClaim');
  await pressButton(user, 'Submit claim');
  revokeTokens(api.state);
  await triggerEvent(api.disconnectSockets);
  api.state.user = createUser({ email: 'daan@voorbeeld.nl' });

  await signInWithPassword(user, 'daan@voorbeeld.nl');
  await advanceTime(10000);

  expect(api.getRequests('uploadReceipt')).toEqual([]);
});
