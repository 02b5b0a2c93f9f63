import { createConfig } from '../../native/config';

test('derives the link prefixes from the API URL without its trailing slash', () => {
  const config = createConfig({
    apiUrl: 'https://api.example.nl/',
    isRelease: true,
  });

  expect(config).toMatchObject({
    apiUrl: 'https://api.example.nl',
    linkPrefixes: ['ritpas://', 'https://api.example.nl'],
  });
});

test('turns an empty Sentry DSN into null', () => {
  const config = createConfig({
    apiUrl: 'https://api.example.nl',
    sentryDsn: '',
  });

  expect(config.sentryDsn).toBeNull();
});

test('throws when the API URL is missing', () => {
  expect(() => createConfig({ isRelease: false })).toThrow(
    'API_URL is not set',
  );
});

test('accepts HTTP in a debug build', () => {
  const config = createConfig({
    apiUrl: 'http://localhost:8000',
    isRelease: false,
  });

  expect(config.apiUrl).toBe('http://localhost:8000');
});

test('refuses HTTP in a release build', () => {
  expect(() =>
    createConfig({ apiUrl: 'http://api.example.nl', isRelease: true }),
  ).toThrow('API_URL=http://api.example.nl must start with https://');
});
