import * as library from '@expensify/react-native-wallet';
import { AppState, Platform, TurboModuleRegistry } from 'react-native';
import { wallet } from '../../native/wallet';

jest.mock('@expensify/react-native-wallet', () => ({
  addCardToAppleWallet: jest.fn(),
  addCardToGoogleWallet: jest.fn(),
  checkWalletAvailability: jest.fn(),
  getCardStatusBySuffix: jest.fn(),
  getSecureWalletInfo: jest.fn(),
}));

const card = { last4: '4821', network: 'visa', holderName: 'Sanne Visser' };
const fetchPayload = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
  library.checkWalletAvailability.mockResolvedValue(true);
  fetchPayload.mockResolvedValue({
    apple: { encryptedPassData: 'pass' },
    google: { opaquePaymentCard: 'opaque' },
  });
});

test('is unavailable in a build without the native module', async () => {
  TurboModuleRegistry.get.mockReturnValue(null);

  expect(await wallet.isAvailable()).toBe(false);
  expect(await wallet.hasCard('4821')).toBe(false);
});

test.each([
  ['active', true],
  ['requireActivation', true],
  ['not found', false],
  ['deactivated', false],
])('maps the card status %s to hasCard=%s', async (status, expectedHasCard) => {
  library.getCardStatusBySuffix.mockResolvedValue(status);

  expect(await wallet.hasCard('4821')).toBe(expectedHasCard);
});

describe('Apple Wallet', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    library.addCardToAppleWallet.mockImplementation(
      async (cardData, fetchPassData) => {
        const passData = await fetchPassData('nonce', 'signature', ['leaf']);
        if (!passData.encryptedPassData) {
          throw new Error('add_card_failed');
        }
        return 'success';
      },
    );
  });

  test('exchanges the nonce for the pass data', async () => {
    expect(await wallet.addCard({ card, fetchPayload })).toBe('added');
    expect(fetchPayload).toHaveBeenCalledWith({
      wallet: 'apple',
      nonce: 'nonce',
      nonceSignature: 'signature',
      certificates: ['leaf'],
    });
  });

  test('reports a dismissed sheet as cancelled', async () => {
    library.addCardToAppleWallet.mockResolvedValue('canceled');

    expect(await wallet.addCard({ card, fetchPayload })).toBe('cancelled');
  });

  test('rejects with the error of the payload request', async () => {
    fetchPayload.mockRejectedValue(new Error('card_blocked'));

    await expect(wallet.addCard({ card, fetchPayload })).rejects.toThrow(
      'card_blocked',
    );
  });
});

describe('Google Wallet', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(AppState, 'addEventListener')
      .mockReturnValue({ remove: jest.fn() });
    library.getSecureWalletInfo.mockResolvedValue({
      deviceID: 'device',
      walletAccountID: 'account',
    });
  });

  test('exchanges the wallet identifiers for the opaque card', async () => {
    library.addCardToGoogleWallet.mockResolvedValue('success');

    expect(await wallet.addCard({ card, fetchPayload })).toBe('added');
    expect(fetchPayload).toHaveBeenCalledWith({
      wallet: 'google',
      deviceId: 'device',
      walletAccountId: 'account',
    });
    expect(library.addCardToGoogleWallet).toHaveBeenCalledWith({
      opaquePaymentCard: 'opaque',
    });
  });

  test('rejects when the wallet refuses', async () => {
    library.addCardToGoogleWallet.mockResolvedValue('error');

    await expect(wallet.addCard({ card, fetchPayload })).rejects.toThrow(
      'status=error',
    );
  });

  test('rejects when the app resumes without a result and without the card', async () => {
    library.getCardStatusBySuffix.mockResolvedValue('not found');
    library.addCardToGoogleWallet.mockImplementation(() => {
      const [, emitAppState] = AppState.addEventListener.mock.lastCall;
      emitAppState('active');
      return new Promise(() => {});
    });

    await expect(wallet.addCard({ card, fetchPayload })).rejects.toThrow(
      'status=error',
    );
  });
});
