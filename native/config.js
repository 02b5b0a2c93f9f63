import { version as appVersion } from '../app.json';

export function createConfig({ apiUrl, sentryDsn, isRelease }) {
  if (!apiUrl) {
    throw new Error('API_URL is not set. Copy .env.example to .env.');
  }
  const allowedSchemes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (!allowedSchemes.some(scheme => apiUrl.startsWith(scheme))) {
    throw new Error(
      `API_URL=${apiUrl} must start with ${allowedSchemes.join(' or ')}`,
    );
  }

  const baseUrl = apiUrl.replace(/\/+$/, '');
  return {
    apiUrl: baseUrl,
    appVersion,
    sentryDsn: sentryDsn || null,
    linkPrefixes: ['ritpas://', baseUrl],
  };
}
