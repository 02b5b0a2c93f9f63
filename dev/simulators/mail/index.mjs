import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderInboxPage } from './inboxPage.mjs';

const MAX_MESSAGE_COUNT = 200;
const URL_PATTERN = /https?:\/\/[^\s<>"]+/;

async function parseMessage(stream, envelope) {
  const { subject, text, html, textAsHtml } = await simpleParser(stream);
  const link = text.match(URL_PATTERN)?.[0] ?? null;
  return {
    id: randomUUID(),
    to: envelope.rcptTo[0].address,
    receivedAt: new Date().toISOString(),
    subject,
    text,
    html: html || textAsHtml,
    link,
    isSignInLink: link !== null && new URL(link).pathname === '/sign-in',
  };
}

/** Accepts e-mail over SMTP and keeps the latest messages in memory, newest first. */
export function createMailSimulator({ env }) {
  const emitter = new EventEmitter();
  let messages = [];

  new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      parseMessage(stream, session.envelope).then(message => {
        messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
        emitter.emit('message', message);
        callback();
      }, callback);
    },
  }).listen(Number(new URL(env.SMTP_URL).port), '127.0.0.1');

  const router = express.Router();
  router.get('/', (request, response) => {
    response.send(renderInboxPage(messages, env.PREVIEW_URL));
  });
  router.get('/control/messages', ({ query }, response) => {
    response.json(messages.filter(({ to }) => !query.to || to === query.to));
  });
  router.get('/control/events', (request, response) => {
    const sendEvent = message =>
      response.write(`data: ${JSON.stringify(message)}\n\n`);
    response.type('text/event-stream').flushHeaders();
    emitter.on('message', sendEvent);
    response.on('close', () => emitter.off('message', sendEvent));
  });
  return router;
}
