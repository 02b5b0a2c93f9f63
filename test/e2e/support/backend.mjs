import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { createControls } from '../../../dev/control/createControls.mjs';
import { createHttpClient } from '../../../dev/control/httpClient.mjs';
import { DEV_DIRECTORY } from '../../../dev/stack/paths.mjs';

const ALL_SERVICES = ['fuel', 'charge', 'park', 'garage', 'wash', 'expense'];
const DEFAULT_LIMIT_CENTS = 25_000;
const PASSWORD = 'end-to-end-password';

function buildPolicy({
  services = ALL_SERVICES,
  region = 'EUROPE',
  limitCentsByService,
}) {
  const defaultLimits = services.map(service => [service, DEFAULT_LIMIT_CENTS]);
  return {
    services,
    region,
    limitCentsByService: {
      ...Object.fromEntries(defaultLimits),
      ...limitCentsByService,
    },
  };
}

/** Arranges data on the stack that the global setup started. */
export function createBackend(locale) {
  const { PUBLIC_URL, SIMULATORS_URL, CONTROL_URL } = process.env;
  const controlServer = createHttpClient(CONTROL_URL);
  const controls = createControls({
    apiUrl: PUBLIC_URL,
    simulatorsUrl: SIMULATORS_URL,
    controlUrl: CONTROL_URL,
  });

  const createEmailAddress = () =>
    `sanne.${randomUUID().slice(0, 8)}@example.com`;

  const createCompany = ({ name = 'Voorbeeld B.V.', ...policy } = {}) =>
    controlServer.post('/companies', { name, policy: buildPolicy(policy) });

  async function createUser({
    name = 'Sanne Visser',
    role = 'driver',
    company,
  } = {}) {
    const account = { email: createEmailAddress(), password: PASSWORD, name };
    const { id } = await controlServer.post('/users', {
      ...account,
      role,
      locale,
      inviteCode: company?.inviteCode,
    });
    return { ...account, company, ...(await controls.impersonateUser(id)) };
  }

  return {
    ...controls,
    createEmailAddress,
    createCompany,
    createUser,

    /** A linked driver in a new company. The remaining options are the policy. */
    async createDriver({
      name,
      role,
      companyName,
      showsChargeTokenPrompt = false,
      ...policy
    } = {}) {
      const company = await createCompany({ name: companyName, ...policy });
      const driver = await createUser({ name, role, company });
      await expect
        .poll(() => driver.api.get('/card'))
        .toMatchObject({ last4: expect.any(String) });
      if (!showsChargeTokenPrompt) {
        await driver.api.post('/charge-token/prompt-shown');
      }
      return driver;
    },

    /** An account of dev/accounts.json, with its seeded history. Do not change its data. */
    async getSeededUser(accountKey) {
      const accountsFile = path.join(DEV_DIRECTORY, 'accounts.json');
      const account = JSON.parse(readFileSync(accountsFile))[accountKey];
      const { api, tokens } = await controls.signIn(account);
      await api.post('/charge-token/prompt-shown');
      return { ...account, api, tokens, isSeeded: true };
    },

    setPolicy: (user, policy) => controls.setPolicy(user, buildPolicy(policy)),

    async waitForEmail(address) {
      await expect.poll(() => controls.listEmails(address)).not.toHaveLength(0);
      const [newestEmail] = await controls.listEmails(address);
      return newestEmail;
    },
  };
}
