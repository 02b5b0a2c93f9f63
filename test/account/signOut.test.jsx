import { screen } from '@testing-library/react-native';
import { createUser, revokeTokens } from '../fakeApi/accountRoutes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { advanceTime, renderApp, triggerEvent } from '../renderApp';
import { addSession } from '../sessions/sessionActions';
import { pressButton } from '../userActions';
import {
  createMagicLink,
  findMapTab,
  openLink,
  openMyPolicy,
  signInWithPassword,
} from './accountActions';

const DRAFT = {
  id: 'draft',
  status: 'unfinished',
  values: {
    receiptPath: 'drafts/draft.jpg',
    amount: '12.50',
    date: '2027-01-10',
    category: 'parking',
    note: 'Client visit Zwolle',
  },
  error: null,
  claimId: null,
  rejectReason: null,
  createdAt: 0,
};

const EMPTY_PHONE = {
  tokens: null,
  storageKeys: [],
  filePaths: [],
  notificationIds: [],
};

function renderWithDraft() {
  const platform = createFakePlatform();
  const { storedItems, storedFiles, notifications } = platform.controls;
  storedItems.set(
    'state:claimDrafts',
    JSON.stringify({ ids: [DRAFT.id], entities: { [DRAFT.id]: DRAFT } }),
  );
  storedFiles
    .set(DRAFT.values.receiptPath, 'photo')
    .set('receipts/full/claim.jpg', 'photo');
  notifications.set('reminder', {});
  return renderApp({ platform });
}

const readPhone = async ({ secureStorage, controls }) => ({
  tokens: await secureStorage.getTokens(),
  storageKeys: [...controls.storedItems.keys()],
  filePaths: [...controls.storedFiles.keys()],
  notificationIds: [...controls.notifications.keys()],
});

async function openProfileDialog(user, buttonName) {
  await pressButton(user, 'Profile');
  await pressButton(user, buttonName);
}

async function renderAfterForcedSignOut() {
  const app = await renderWithDraft();
  revokeTokens(app.api.state);
  await triggerEvent(app.api.disconnectSockets);
  return app;
}

async function signInAsOtherUser({ api, user }) {
  api.state.user = createUser({
    email: 'daan@voorbeeld.nl',
    name: 'Daan Bakker',
  });
  await signInWithPassword(user, 'daan@voorbeeld.nl');
}

describe('signing out', () => {
  test.each([
    ['online', false],
    ['offline', true],
  ])(
    '%s leaves nothing of the user on the phone',
    async (description, isOffline) => {
      const { api, platform, user } = await renderWithDraft();
      await triggerEvent(() => api.setOffline(isOffline));
      await openProfileDialog(user, 'Sign out');

      await pressButton(user, 'Delete and sign out');
      await advanceTime(60000);

      expect(screen.getByText('New here?')).toBeOnTheScreen();
      expect(await readPhone(platform)).toEqual(EMPTY_PHONE);
    },
  );

  test('revokes the tokens on the server', async () => {
    const { api, user } = await renderApp();
    await openProfileDialog(user, 'Sign out');

    await pressButton(user, 'Yes, sign out');

    expect(api.state.refreshTokens).toEqual([]);
  });

  test('warns that a session keeps running', async () => {
    const api = createFakeApi();
    addSession(api, 'park');
    const { user } = await renderApp({ api });

    await openProfileDialog(user, 'Sign out');

    expect(
      screen.getByText(/keeps running, and so do its costs/),
    ).toBeOnTheScreen();
  });

  test('warns of unsent claims', async () => {
    const { user } = await renderWithDraft();

    await openProfileDialog(user, 'Sign out');

    expect(
      screen.getByText('1 claim has not been sent yet and will be deleted.'),
    ).toBeOnTheScreen();
  });

  test("warns that the card stays in this phone's wallet", async () => {
    const platform = createFakePlatform();
    platform.wallet.hasCard.mockResolvedValue(true);
    const { user } = await renderApp({ platform });

    await openProfileDialog(user, 'Sign out');

    expect(
      await screen.findByText(/Your card stays in this phone's wallet/),
    ).toBeOnTheScreen();
  });

  test("shows the next user none of the previous user's data", async () => {
    const { api, user } = await renderApp();
    await openMyPolicy(user);
    await screen.findByText('€ 400 left');
    await pressButton(user, 'Back');
    await pressButton(user, 'Sign out');
    await pressButton(user, 'Yes, sign out');
    api.setLatency(10000, 'listBudgets');

    await signInAsOtherUser({ api, user });
    await openMyPolicy(user);

    expect(screen.getAllByRole('progressbar')).toHaveLength(2);
    expect(screen.queryByText('€ 400 left')).toBeNull();
  });
});

test("switching accounts by link shows none of the previous user's data", async () => {
  const { api, platform, user } = await renderApp();
  api.state.user = createUser({ email: 'daan@voorbeeld.nl' });
  api.setLatency(10000, 'listBudgets');
  await openLink(platform, createMagicLink(api));

  await pressButton(user, 'Use the link');
  await openMyPolicy(user);

  expect(screen.getAllByRole('progressbar')).toHaveLength(2);
  expect(screen.queryByText('€ 400 left')).toBeNull();
});

describe('a forced sign-out', () => {
  test('keeps only the drafts', async () => {
    const { platform } = await renderAfterForcedSignOut();

    expect(await readPhone(platform)).toEqual({
      ...EMPTY_PHONE,
      storageKeys: ['state:claimDrafts', 'state:draftOwner'],
      filePaths: ['drafts/draft.jpg'],
    });
  });

  test('returns the drafts to the same user', async () => {
    const { user, restartApp } = await renderAfterForcedSignOut();
    await restartApp();

    await signInWithPassword(user);
    await user.press(await screen.findByRole('tab', { name: 'Expenses' }));

    expect(await screen.findByText('€ 12.50')).toBeOnTheScreen();
  });

  test('lets another user continue only after deleting the drafts', async () => {
    const { api, platform, user, restartApp } =
      await renderAfterForcedSignOut();
    await restartApp();
    await signInAsOtherUser({ api, user });

    await pressButton(user, 'Delete and continue');

    expect(await findMapTab()).toBeOnTheScreen();
    expect(platform.controls.storedFiles.size).toBe(0);
    expect(platform.controls.storedItems.has('state:claimDrafts')).toBe(false);
  });

  test('keeps the drafts for their owner when another user backs out', async () => {
    const { api, user } = await renderAfterForcedSignOut();
    const owner = api.state.user;
    await signInAsOtherUser({ api, user });

    await pressButton(user, 'Keep and sign out');
    api.state.user = owner;
    await signInWithPassword(user);
    await user.press(await screen.findByRole('tab', { name: 'Expenses' }));

    expect(await screen.findByText('€ 12.50')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  test('erases the phone, also when the socket closes before the reply arrives', async () => {
    const { api, platform, user } = await renderWithDraft();
    await openProfileDialog(user, 'Delete account');
    api.setLatency(2000, 'deleteAccount');

    await pressButton(user, 'Delete permanently');
    await triggerEvent(api.disconnectSockets);
    await advanceTime(2000);

    expect(
      await screen.findByText('Your account has been deleted.'),
    ).toBeOnTheScreen();
    expect(await readPhone(platform)).toEqual(EMPTY_PHONE);
  });

  test('erases nothing when the server fails', async () => {
    const { api, platform, user } = await renderWithDraft();
    api.refuseOperation('deleteAccount', {
      status: 500,
      code: 'internal_error',
    });
    await openProfileDialog(user, 'Delete account');

    await pressButton(user, 'Delete permanently');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(platform.controls.storedFiles.has('drafts/draft.jpg')).toBe(true);
  });
});
