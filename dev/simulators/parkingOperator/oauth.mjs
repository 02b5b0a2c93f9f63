import { randomUUID } from 'node:crypto';
import express from 'express';

const TOKEN_LIFETIME_SECONDS = 3600;

/** OAuth 2 client credentials. Routes mounted after this router require the access token. */
export function createOauthRouter(env) {
  const accessToken = randomUUID();
  const credentials = btoa(`${env.APDS_CLIENT_ID}:${env.APDS_CLIENT_SECRET}`);

  function issueToken(request, response) {
    if (request.get('Authorization') !== `Basic ${credentials}`) {
      return response.status(401).json({ error: 'invalid_client' });
    }
    if (request.body?.grant_type !== 'client_credentials') {
      return response.status(400).json({ error: 'unsupported_grant_type' });
    }
    return response.json({
      access_token: accessToken,
      token_type: 'Bearer',
      expires_in: TOKEN_LIFETIME_SECONDS,
    });
  }

  const requireAccessToken = (request, response, next) =>
    request.get('Authorization') === `Bearer ${accessToken}`
      ? next()
      : response.sendStatus(401);

  return express
    .Router()
    .post('/oauth/token', express.urlencoded(), issueToken)
    .use(requireAccessToken);
}
