import { randomUUID } from 'node:crypto';

const PUMP_HOLD_CENTS = 20_000;
const FUEL_CENTS_PER_LITRE = 194.9;
const VAT_RATE = 0.21;
const DEFAULT_CLEARING_DELAY_MS = 5000;

const MERCHANTS_BY_TYPE = {
  fuel: { mcc: '5542', name: 'Tankpunt De Lucht', address: 'Europalaan 40' },
  garage: { mcc: '7523', name: 'Garage Centrum', address: 'Croeselaan 6' },
  wash: { mcc: '7542', name: 'Wasstraat De Meern', address: 'Meerndijk 21' },
  toll: { mcc: '4784', name: 'Toltunnel Zuid', address: 'Tunnelweg 1' },
};

function buildMerchant(type, overrides) {
  const { mcc, name, address, city, countryCode } = {
    city: 'Utrecht',
    countryCode: 'NL',
    ...MERCHANTS_BY_TYPE[type],
    ...overrides,
  };
  return {
    id: `merchant_${type}`,
    terminal_id: 'terminal_1',
    mcc,
    name,
    address,
    city,
    country_code: countryCode,
  };
}

const buildPurchase = (type, amountCents) => ({
  vat_cents: Math.round((amountCents * VAT_RATE) / (1 + VAT_RATE)),
  ...(type === 'fuel' && {
    litres: (amountCents / FUEL_CENTS_PER_LITRE).toFixed(2),
    fuel_type: 'euro95',
  }),
});

/** The issuer declines when the server does not decide in time, and reports that by an event. */
async function authorizePayment(webhookSender, request) {
  try {
    return await webhookSender.requestAuthorization(request);
  } catch {
    await webhookSender.sendEvent({
      ...request,
      type: 'authorization.declined',
    });
    return {
      decision: 'declined',
      approved_amount_cents: 0,
      decline_reason: 'issuer_declined',
    };
  }
}

async function runPayment(webhookSender, card, options) {
  const { type, clearingDelayMs = DEFAULT_CLEARING_DELAY_MS } = options;
  const isPump = type === 'fuel';
  const payment = {
    card_id: card.id,
    authorization_id: randomUUID(),
    currency: 'EUR',
    merchant: buildMerchant(type, options.merchant),
  };

  const reply = await authorizePayment(webhookSender, {
    ...payment,
    request_id: randomUUID(),
    kind: 'initial',
    amount_cents: isPump ? PUMP_HOLD_CENTS : options.amountCents,
    partial_approval_supported: isPump,
    occurred_at: new Date().toISOString(),
  });
  if (reply.decision === 'declined') {
    return reply;
  }

  // A pump stops at the approved amount.
  const paidCents = Math.min(options.amountCents, reply.approved_amount_cents);
  const sale = {
    ...payment,
    amount_cents: paidCents,
    purchase: buildPurchase(type, paidCents),
  };
  if (isPump) {
    await webhookSender.sendEvent({ ...sale, type: 'authorization.adjusted' });
  }
  await webhookSender.sendEvent(
    { ...sale, type: 'transaction.cleared', is_final: true },
    clearingDelayMs,
  );
  return reply;
}

/** Taps a card: `{cardId, type, amountCents, merchant?, clearingDelayMs?}`. */
export function createPaymentHandler({ state }, webhookSender) {
  return async ({ body = {} }, response) => {
    const card = state.cards.find(({ reference }) => reference === body.cardId);
    if (!card) {
      return response
        .status(404)
        .json({ message: `cardId=${body.cardId} has not been issued` });
    }
    if (
      !Object.hasOwn(MERCHANTS_BY_TYPE, body.type) ||
      !(Number.isInteger(body.amountCents) && body.amountCents > 0)
    ) {
      const types = Object.keys(MERCHANTS_BY_TYPE).join(', ');
      return response.status(422).json({
        message: `type must be one of ${types}, and amountCents a positive integer`,
      });
    }

    const reply = await runPayment(webhookSender, card, body);
    return response.json({
      decision: reply.decision,
      approvedAmountCents: reply.approved_amount_cents,
      declineReason: reply.decline_reason,
    });
  };
}
