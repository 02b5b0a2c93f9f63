import express from 'express';
import { createOutageSwitch } from '../outageSwitch.mjs';
import { openStateFile } from '../stateFile.mjs';
import { createCardsRouter } from './cards.mjs';
import { createPaymentHandler } from './payments.mjs';
import { createWebhookSender } from './webhookSender.mjs';

/** A card issuer that speaks the contract of docs/cards.md. */
export function createCardIssuerSimulator({ env }) {
  const store = openStateFile(env, 'cardIssuer.json', {
    cards: [],
    queuedEvents: [],
  });
  const webhookSender = createWebhookSender(env, store);

  return express
    .Router()
    .use(createOutageSwitch(), express.json())
    .post('/control/payments', createPaymentHandler(store, webhookSender))
    .use('/cards', createCardsRouter(env, store));
}
