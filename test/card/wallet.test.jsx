import { screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { createFakePlatform } from '../fakePlatform/createFakePlatform';
import { renderApp, setAppState } from '../renderApp';
import { pressButton } from '../userActions';

const queryAddButton = () =>
  screen.queryByRole('button', { name: 'Add to wallet' });

test("hands the issuer's payload to the wallet", async () => {
  const { platform, user } = await renderApp({ tab: 'Card' });
  const receivePayload = jest.fn(() => 'added');
  platform.wallet.addCard.mockImplementation(({ fetchPayload }) =>
    fetchPayload({
      wallet: 'apple',
      nonce: 'bg==',
      nonceSignature: 'cw==',
      certificates: ['Yw=='],
    }).then(receivePayload),
  );

  await pressButton(user, 'Add to wallet');

  expect(receivePayload.mock.calls).toMatchObject([
    [{ apple: { encryptedPassData: 'cGFzcw==' } }],
  ]);
});

test('sets walletAdded after the wallet has accepted the card', async () => {
  const { api, user } = await renderApp({ tab: 'Card' });

  await pressButton(user, 'Add to wallet');

  await waitFor(() => expect(api.state.card.walletAdded).toBe(true));
});

test.each([
  ['cancelled', async () => 'cancelled', /The card was not added/],
  [
    'refused',
    () => Promise.reject(new Error('add_card_failed')),
    /did not accept the card/,
  ],
])(
  'says that adding was %s, and offers it again',
  async (_, addCard, expectedMessage) => {
    const { api, platform, user } = await renderApp({ tab: 'Card' });
    platform.wallet.addCard.mockImplementation(addCard);

    await pressButton(user, 'Add to wallet');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(queryAddButton()).toBeEnabled();
    expect(api.state.card).toMatchObject({
      status: 'active',
      walletAdded: false,
    });
  },
);

test("shows the server's reason when provisioning fails", async () => {
  const { api, user } = await renderApp({ tab: 'Card' });
  api.refuseOperation('provisionWallet', {
    status: 503,
    code: 'card_issuer_unavailable',
  });

  await pressButton(user, 'Add to wallet');

  expect(await screen.findByRole('alert')).toHaveTextContent(/card issuer/);
});

test('explains a phone without a wallet instead of showing the button', async () => {
  const platform = createFakePlatform();
  platform.wallet.isAvailable.mockResolvedValue(false);

  await renderApp({ platform, tab: 'Card' });

  expect(screen.getByText(/This phone has no wallet/)).toBeOnTheScreen();
  expect(queryAddButton()).not.toBeOnTheScreen();
});

test('offers the wallet on a second phone although walletAdded is set', async () => {
  const api = createFakeApi();
  api.state.card.walletAdded = true;

  await renderApp({ api, tab: 'Card' });

  expect(queryAddButton()).toBeOnTheScreen();
});

test('notices on resume that the card was removed from the wallet', async () => {
  const platform = createFakePlatform();
  platform.wallet.hasCard.mockResolvedValue(true);
  await renderApp({ platform, tab: 'Card' });
  expect(
    screen.getByText("Your card is in this phone's wallet."),
  ).toBeOnTheScreen();

  await setAppState('background');
  platform.wallet.hasCard.mockResolvedValue(false);
  await setAppState('active');

  expect(queryAddButton()).toBeOnTheScreen();
});
