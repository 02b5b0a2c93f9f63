import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAY_MS = 5000;

export function createWebhookSender(env, { state, saveState }) {
  const webhook = new Webhook(env.CARD_ISSUER_WEBHOOK_SECRET);

  async function postWebhook(endpoint, messageId, payload) {
    const body = JSON.stringify(payload);
    const sentAt = new Date();
    const url = `${env.PUBLIC_URL}/webhooks/card-issuer/${endpoint}`;
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': webhook.sign(messageId, sentAt, body),
      },
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`POST ${url} failed with status=${response.status}`);
    }
    return response;
  }

  async function deliverEvent(event) {
    try {
      await postWebhook('events', event.event_id, event);
      state.queuedEvents.splice(state.queuedEvents.indexOf(event), 1);
      saveState();
    } catch (error) {
      console.warn(`Retrying event_id=${event.event_id}: ${error.message}`);
      setTimeout(deliverEvent, RETRY_DELAY_MS, event);
    }
  }

  /** Retries until acknowledged. With delayMs=0 it resolves after the first attempt. */
  async function sendEvent(fields, delayMs = 0) {
    const event = {
      ...fields,
      event_id: randomUUID(),
      occurred_at: new Date(Date.now() + delayMs).toISOString(),
    };
    state.queuedEvents.push(event);
    saveState();
    if (delayMs > 0) {
      setTimeout(deliverEvent, delayMs, event);
    } else {
      await deliverEvent(event);
    }
  }

  async function requestAuthorization(request) {
    const response = await postWebhook(
      'authorizations',
      request.request_id,
      request,
    );
    return response.json();
  }

  for (const event of state.queuedEvents) {
    setTimeout(deliverEvent, RETRY_DELAY_MS, event);
  }
  return { requestAuthorization, sendEvent };
}
