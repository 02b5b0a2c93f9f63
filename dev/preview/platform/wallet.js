import { getDeviceState, updateDeviceState } from '../device/deviceState';
import WalletButton from './WalletButton';

export const wallet = {
  isAvailable: async () => getDeviceState().walletResult !== 'unavailable',
  hasCard: async last4 => getDeviceState().walletCards.includes(last4),
  async addCard({ card, fetchPayload }) {
    await fetchPayload({
      wallet: 'google',
      deviceId: 'preview-device',
      walletAccountId: 'preview-account',
    });
    const { walletResult, walletCards } = getDeviceState();
    if (walletResult === 'cancelled') {
      return 'cancelled';
    }
    if (walletResult !== 'added') {
      throw new Error(`addCard failed with walletResult=${walletResult}`);
    }
    updateDeviceState({ walletCards: [...walletCards, card.last4] });
    return 'added';
  },
  AddButton: WalletButton,
};
