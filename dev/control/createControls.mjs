import { createHttpClient } from './httpClient.mjs';

const DEFAULT_AMOUNT_CENTS = {
  fuel: 7484,
  garage: 1250,
  wash: 1500,
  toll: 830,
};

async function getSubmittedClaim({ api }) {
  const { items } = await api.get('/claims', {
    params: { status: 'submitted' },
  });
  if (items.length === 0) {
    throw new Error('The user has no claim with status=submitted.');
  }
  return items[0];
}

/** What happens outside the app. The preview's controls and the end-to-end tests share it. */
export function createControls({ apiUrl, simulatorsUrl, controlUrl }) {
  const simulators = createHttpClient(simulatorsUrl);
  const controlServer = createHttpClient(controlUrl);

  async function runCli(...args) {
    const { output } = await controlServer.post('/cli', { args });
    return output;
  }

  return {
    simulators,
    runCli,

    /** Returns the `user` argument of the other controls. */
    async impersonateUser(userId) {
      const tokens = await controlServer.post('/tokens', { userId });
      const api = createHttpClient(apiUrl, tokens.accessToken);
      return { id: userId, tokens, api };
    },

    async signIn({ email, password }) {
      const tokens = await createHttpClient(apiUrl).post('/auth/login', {
        email,
        password,
      });
      return { tokens, api: createHttpClient(apiUrl, tokens.accessToken) };
    },

    setPolicy: (user, policy) =>
      controlServer.put(`/users/${user.id}/policy`, policy),

    /** `service` may also be `toll`, which no policy allows. */
    async payWithCard({ api }, { service, ...payment }) {
      const card = await api.get('/card');
      return simulators.post('/card-issuer/control/payments', {
        cardId: card.id,
        type: service,
        amountCents: DEFAULT_AMOUNT_CENTS[service],
        ...payment,
      });
    },

    /** Resolves to the number that is printed on the token. */
    async shipChargeToken({ api }) {
      const { id, state } = await api.get('/charge-token');
      if (state !== 'requested') {
        throw new Error(`The charge token has state=${state}, not requested.`);
      }
      const uid = id.slice(0, 8).toUpperCase();
      const printedNumber = `NL-RIT-${uid}`;
      await runCli(
        'charge-tokens',
        'ship',
        id,
        `--uid=${uid}`,
        `--printed-number=${printedNumber}`,
      );
      return printedNumber;
    },

    async approveClaim(user) {
      const { id, amountCents } = await getSubmittedClaim(user);
      return runCli('claims', 'approve', id, `--amount-cents=${amountCents}`);
    },

    async rejectClaim(user, reason) {
      const { id } = await getSubmittedClaim(user);
      return runCli('claims', 'reject', id, `--reason=${reason}`);
    },

    listEmails: to =>
      simulators.get('/mail/control/messages', { params: { to } }),
  };
}
