import { randomBytes, randomInt } from 'node:crypto';
import express from 'express';

const createOpaqueValue = () => randomBytes(48).toString('base64');

/** The API that the server calls: issuing, status and wallet provisioning. */
export function createCardsRouter(env, { state, saveState }) {
  const requireApiKey = (request, response, next) =>
    request.get('Authorization') === `Bearer ${env.CARD_ISSUER_API_KEY}`
      ? next()
      : response.sendStatus(401);

  function loadCard(request, response, next, cardId) {
    response.locals.card = state.cards.find(({ id }) => id === cardId);
    return response.locals.card ? next() : response.sendStatus(404);
  }

  function createCard(reference) {
    const card = {
      id: `card_${randomBytes(8).toString('hex')}`,
      reference,
      last4: String(randomInt(1000, 10_000)),
      network: 'visa',
      status: 'active',
    };
    state.cards.push(card);
    saveState();
    return card;
  }

  function issueCard({ body }, response) {
    const existingCard = state.cards.find(
      ({ reference }) => reference === body.reference,
    );
    response.json(existingCard ?? createCard(body.reference));
  }

  function setStatus({ body }, response) {
    response.locals.card.status = body.status;
    saveState();
    response.sendStatus(204);
  }

  const sendApplePayload = (request, response) =>
    response.json({
      encrypted_pass_data: createOpaqueValue(),
      activation_data: createOpaqueValue(),
      ephemeral_public_key: createOpaqueValue(),
    });

  const sendGooglePayload = (request, response) =>
    response.json({ opaque_payment_card: createOpaqueValue() });

  return express
    .Router()
    .use(requireApiKey)
    .param('cardId', loadCard)
    .post('/', issueCard)
    .put('/:cardId/status', setStatus)
    .post('/:cardId/wallets/apple', sendApplePayload)
    .post('/:cardId/wallets/google', sendGooglePayload);
}
