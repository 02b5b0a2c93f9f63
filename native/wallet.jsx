import {
  AppState,
  Platform,
  StyleSheet,
  TurboModuleRegistry,
} from 'react-native';

const CARD_DESCRIPTION = 'Ritpas';
const ABSENT_CARD_STATUSES = ['not found', 'deactivated'];

// Android's module throws when it is created without an activity, so it is loaded on first use.
const loadLibrary = () => require('@expensify/react-native-wallet');

async function isAvailable() {
  // An Android build without Google's TapAndPay SDK does not link the module.
  const isLinked = Boolean(TurboModuleRegistry.get('RNWallet'));
  return isLinked && loadLibrary().checkWalletAvailability();
}

async function hasCard(last4) {
  if (!(await isAvailable())) {
    return false;
  }
  const status = await loadLibrary().getCardStatusBySuffix(last4);
  return !ABSENT_CARD_STATUSES.includes(status);
}

async function addAppleCard({ card, fetchPayload }) {
  let fetchError = null;

  async function fetchPassData(nonce, nonceSignature, certificates) {
    try {
      const request = { wallet: 'apple', nonce, nonceSignature, certificates };
      return (await fetchPayload(request)).apple;
    } catch (error) {
      // Throwing would leave Apple's sheet open. Empty pass data closes it and rejects.
      fetchError = error;
      return {
        encryptedPassData: '',
        activationData: '',
        ephemeralPublicKey: '',
      };
    }
  }

  const cardData = {
    network: card.network,
    cardHolderName: card.holderName,
    lastDigits: card.last4,
    cardDescription: CARD_DESCRIPTION,
  };
  try {
    return await loadLibrary().addCardToAppleWallet(cardData, fetchPassData);
  } catch (error) {
    throw fetchError ?? error;
  }
}

async function addGoogleCard({ card, fetchPayload }) {
  const { addCardToGoogleWallet, getSecureWalletInfo } = loadLibrary();
  const { deviceID, walletAccountID } = await getSecureWalletInfo();
  const payload = await fetchPayload({
    wallet: 'google',
    deviceId: deviceID,
    walletAccountId: walletAccountID,
  });

  // The library never settles when Google's activity ends with an error result.
  let subscription;
  const statusAfterResume = new Promise(resolve => {
    subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        resolve(hasCard(card.last4));
      }
    });
  }).then(isAdded => (isAdded ? 'success' : 'error'));

  try {
    return await Promise.race([
      addCardToGoogleWallet(payload.google),
      statusAfterResume,
    ]);
  } finally {
    subscription.remove();
  }
}

async function addCard(options) {
  const addPlatformCard = Platform.OS === 'ios' ? addAppleCard : addGoogleCard;
  const status = await addPlatformCard(options);
  if (status === 'error') {
    throw new Error('Wallet provisioning ended with status=error');
  }
  return status === 'success' ? 'added' : 'cancelled';
}

/** The platform's own button. Render it only when isAvailable() resolved true. */
function AddButton({ onPress }) {
  const { AddToWalletButton } = loadLibrary();
  return (
    <AddToWalletButton
      buttonStyle="blackOutline"
      borderRadius={16}
      style={styles.addButton}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  addButton: { width: '100%', height: 54, alignSelf: 'center' },
});

export const wallet = { isAvailable, hasCard, addCard, AddButton };
