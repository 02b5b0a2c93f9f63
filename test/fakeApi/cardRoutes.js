import { createId } from './createId';
import { FakeApiError } from './FakeApiError';

export const PRINTED_NUMBER = 'NL-RIT-100001';

const COMPANY_ADDRESS = {
  address: 'Stationsplein 12',
  postalCode: '3511 ED',
  city: 'Utrecht',
};

const APPLE_PAYLOAD = {
  encryptedPassData: 'cGFzcw==',
  activationData: 'YWN0aXZhdGlvbg==',
  ephemeralPublicKey: 'a2V5',
};

const createGooglePayload = ({ card, user }) => ({
  network: card.network,
  opaquePaymentCard: 'b3BhcXVl',
  cardHolderName: user.name,
  lastDigits: card.last4,
  userAddress: {
    name: user.name,
    addressOne: COMPANY_ADDRESS.address,
    addressTwo: '',
    locality: COMPANY_ADDRESS.city,
    administrativeArea: '',
    countryCode: 'NL',
    postalCode: COMPANY_ADDRESS.postalCode,
    phoneNumber: '',
  },
});

export function createChargeToken(state, overrides) {
  const isRequested = state !== 'none';
  const isActive = state === 'active';
  return {
    id: isRequested ? createId() : null,
    state,
    printedNumber: isActive ? PRINTED_NUMBER : null,
    addressKind: isRequested ? 'company' : null,
    deliveryAddress: isRequested ? COMPANY_ADDRESS : null,
    requestedAt: isRequested ? '2027-01-06T09:00:00Z' : null,
    shippedAt: isActive || state === 'shipped' ? '2027-01-08T09:00:00Z' : null,
    activatedAt: isActive ? '2027-01-09T09:00:00Z' : null,
    replacedToken: null,
    ...overrides,
  };
}

export const createState = () => ({
  card: {
    id: createId(),
    last4: '4821',
    network: 'visa',
    status: 'active',
    walletAdded: false,
  },
  chargeToken: createChargeToken('none'),
  isChargeTokenPromptShown: true,
});

function updateCard({ card, user }, changes) {
  Object.assign(card, changes);
  return {
    ...card,
    userId: user.id,
    holderName: user.name,
    companyName: user.companyName,
  };
}

const serializeChargeToken = ({
  chargeToken,
  isChargeTokenPromptShown,
  policy,
  user,
}) => ({
  ...chargeToken,
  userId: user.id,
  companyAddress: COMPANY_ADDRESS,
  shouldPrompt:
    chargeToken.state === 'none' &&
    policy.services.includes('charge') &&
    !isChargeTokenPromptShown,
});

function orderChargeToken(
  state,
  { addressKind, homeAddress },
  replacedToken = null,
) {
  const deliveryAddress = homeAddress ?? COMPANY_ADDRESS;
  state.chargeToken = createChargeToken('requested', {
    addressKind,
    deliveryAddress,
    replacedToken,
  });
  return serializeChargeToken(state);
}

export const handlers = {
  getCard: ({ state }) => updateCard(state, {}),
  updateCard: ({ state, body }) => updateCard(state, body),
  blockCard: ({ state }) => updateCard(state, { status: 'blocked' }),
  unblockCard: ({ state }) => updateCard(state, { status: 'active' }),

  provisionWallet: ({ state, body }) => ({
    apple: body.wallet === 'apple' ? APPLE_PAYLOAD : null,
    google: body.wallet === 'google' ? createGooglePayload(state) : null,
  }),

  getChargeToken: ({ state }) => serializeChargeToken(state),

  markChargeTokenPromptShown({ state }) {
    state.isChargeTokenPromptShown = true;
    return serializeChargeToken(state);
  },

  requestChargeToken({ state, body }) {
    if (state.chargeToken.state !== 'none') {
      throw new FakeApiError(422, 'charge_token_already_requested');
    }
    return orderChargeToken(state, body);
  },

  activateChargeToken({ state, body }) {
    if (body.printedNumber !== PRINTED_NUMBER) {
      throw new FakeApiError(422, 'incorrect_token_number');
    }
    state.chargeToken = createChargeToken('active', {
      id: state.chargeToken.id,
    });
    return serializeChargeToken(state);
  },

  reportChargeToken: ({ state, body }) =>
    orderChargeToken(state, body, {
      id: state.chargeToken.id,
      state: 'reported_lost',
      printedNumber: PRINTED_NUMBER,
      reportedAt: new Date().toISOString(),
      reason: body.reason,
      incidentDate: body.incidentDate,
    }),
};
