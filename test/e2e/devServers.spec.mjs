import { expect, test } from './support/fixtures.mjs';

const CROSS_SITE_HEADERS = { 'Sec-Fetch-Site': 'cross-site' };

for (const urlName of ['SIMULATORS_URL', 'CONTROL_URL']) {
  test(`${urlName} refuses a request from another web page`, async ({
    request,
  }) => {
    const response = await request.get(`${process.env[urlName]}/health`, {
      headers: CROSS_SITE_HEADERS,
    });

    expect(response.status()).toBe(403);
  });

  test(`${urlName} refuses a host name that is not loopback`, async ({
    request,
  }) => {
    const response = await request.get(`${process.env[urlName]}/health`, {
      headers: { Host: 'other.example' },
    });

    await expect(response).not.toBeOK();
  });
}

test("the preview's proxy allows no other origin", async ({ request }) => {
  const response = await request.get('/control/health', {
    headers: { Origin: 'http://localhost:3000' },
  });

  expect(response.headers()).not.toHaveProperty('access-control-allow-origin');
});
