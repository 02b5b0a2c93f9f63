import { randomUUID } from 'node:crypto';
import { openLocation } from '../../../test/e2e/mapActions.mjs';
import {
  findCharger,
  findZone,
  provideDriver,
  startSession,
} from '../../../test/e2e/sessionActions.mjs';
import { expect, scene as baseScene } from '../scene.mjs';
import {
  CHARGING_METER,
  editSessions,
  getRelativeTime,
} from '../sessionReplies.mjs';

const scene = baseScene.extend({ user: provideDriver });

const FOREST_POSITION = { lat: 52.09, lon: 5.83 };
const FEES = [
  { type: 'start', amountCents: 35 },
  { type: 'idle', amountCents: 1500, afterMinutes: 45 },
];

const clickButton = (page, name) =>
  page.getByRole('button', { name }).first().click();

const waitForText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

scene('charging panel', async ({ app, capture, page, t, user }) => {
  await app.editReplies(/^\/locations\/[\w-]{36}$/, location => ({
    ...location,
    connectors: location.connectors.map(connector => ({
      ...connector,
      fees: connector.type === 'type2' ? FEES : [],
    })),
  }));
  await app.open({ user });
  await openLocation(page, await findCharger(user));
  await waitForText(page, t('common:budget.leftByService.charge'));
  await capture('charging-panel');

  await page.getByRole('radio', { name: 'Type 2' }).first().click();
  await app.failRequests('/sessions', {
    status: 403,
    code: 'budget_exhausted',
  });
  await clickButton(page, t('sessions:charge.start'));
  await waitForText(page, t('errors:budget_exhausted'));
  await capture('charging-panel-refused');

  await page.getByRole('radio').first().click();
  await app.setOffline(true);
  await waitForText(page, t('sessions:offline.start'));
  await capture('charging-panel-offline');
});

scene('parking panel', async ({ app, capture, page, t, user }) => {
  await app.open({ user });
  await openLocation(page, await findZone(user));
  await waitForText(page, t('sessions:plates.add'));
  await capture('parking-panel-first-use');

  await user.api.post('/license-plates', {
    licensePlate: '1-ABC-234',
    countryCode: 'BE',
  });
  await user.api.post('/license-plates', { licensePlate: 'X-999-XX' });
  await page.getByRole('radio').nth(2).click();
  await clickButton(page, t('sessions:reminder.turnOn'));
  await clickButton(page, t('common:actions.continue'));
  await waitForText(page, 'X-999-XX');
  await capture('parking-panel');

  await clickButton(page, t('sessions:plates.label'));
  await page.getByLabel(t('sessions:plates.new')).fill('AB-123');
  await clickButton(page, t('sessions:plates.save'));
  await waitForText(page, t('sessions:plates.invalidDutch'));
  await capture('parking-plates');
});

scene('zone finder', async ({ app, capture, page, t, user }) => {
  const { boundary } = await user.api.get(
    `/locations/${(await findZone(user)).id}`,
  );
  const [lon, lat] = boundary[0][0][0];
  await app.open({ user, deviceState: { position: { lat, lon } } });
  await clickButton(page, t('map:zoneCode'));
  await waitForText(page, t('sessions:zones.nearby'));
  await capture('zones-nearby');

  await page.getByRole('textbox').fill('99999');
  await waitForText(page, t('sessions:zones.unknownCode'));
  await capture('zones-unknown-code');
});

scene('zone finder without a zone', async ({ app, capture, page, t, user }) => {
  await app.open({ user, deviceState: { position: FOREST_POSITION } });
  await clickButton(page, t('map:zoneCode'));
  await waitForText(page, t('sessions:zones.noneNearby'));
  await capture('zones-none-nearby');
});

scene(
  'zone finder without permission',
  async ({ app, capture, page, t, user }) => {
    await app.open({ user, deviceState: { locationPermission: 'denied' } });
    await clickButton(page, t('map:position.dismiss'));
    await clickButton(page, t('map:zoneCode'));
    await waitForText(page, t('sessions:zones.noPermission'));
    await capture('zones-no-permission');
  },
);

scene('session loading', async ({ app, capture, page, t, user }) => {
  const sessionId = randomUUID();
  const sessionPath = `/sessions/${sessionId}`;
  const link = `ritpas://sessions/${sessionId}`;

  await app.stallRequests(sessionPath);
  await app.open({ user, link });
  await expect(
    page.getByRole('button', { name: t('common:actions.close') }),
  ).toBeVisible();
  await capture('session-loading');

  await app.failRequests(sessionPath);
  await app.restart({ link });
  await waitForText(page, t('common:actions.retry'));
  await capture('session-load-error');
});

scene('charging session', async ({ app, capture, page, t, user }) => {
  const { id } = await startSession(user, 'charge');
  const link = `ritpas://sessions/${id}`;
  const states = {
    starting: { state: 'starting', stateChangedAt: getRelativeTime(1) },
    stopping: { state: 'stopping', stateChangedAt: getRelativeTime(1) },
    'stop-failed': { state: 'failed', failedCommand: 'stop' },
    active: {},
  };

  for (const [name, changes] of Object.entries(states)) {
    await editSessions(app, {
      charge: {
        ...CHARGING_METER,
        startedAt: getRelativeTime(-18.5),
        ...changes,
      },
    });
    await app.open({ user, link });
    await expect(
      page.getByRole('heading', { name: t('sessions:charge.title') }),
    ).toBeVisible();
    await capture(`session-charging-${name}`);
  }

  await app.setOffline(true);
  await waitForText(page, t('sessions:offline.running'));
  await capture('session-charging-offline');
});

scene('parking session', async ({ app, capture, page, t, user }) => {
  const { id } = await startSession(user, 'park', {
    endsAt: getRelativeTime(78),
  });
  const link = `ritpas://sessions/${id}`;
  const states = {
    'start-failed': {
      state: 'failed',
      failedCommand: 'start',
      failureReason: 'timeout',
    },
    cancelled: {
      state: 'failed',
      failedCommand: 'start',
      failureReason: 'cancelled',
    },
    stopping: {
      state: 'stopping',
      stateChangedAt: getRelativeTime(1),
      stopRequestedAt: getRelativeTime(0),
    },
    'no-notifications': {},
  };

  for (const [name, changes] of Object.entries(states)) {
    await editSessions(app, {
      park: { startedAt: getRelativeTime(-42), ...changes },
    });
    await app.open({ user, link });
    await waitForText(page, 'X-999-XX');
    await capture(`session-parking-${name}`);
  }

  await clickButton(page, t('sessions:endTime.allow'));
  await expect(page.getByRole('alert')).toBeHidden();
  await capture('session-parking-active');

  await clickButton(page, t('sessions:endTime.extend'));
  await page.getByRole('radio').nth(1).click();
  await capture('session-parking-extend');
});

scene('session bar', async ({ app, capture, page, t, user }) => {
  await startSession(user, 'park');
  await startSession(user, 'charge');
  const charge = { ...CHARGING_METER, startedAt: getRelativeTime(-18.5) };
  await editSessions(app, {
    charge,
    park: { startedAt: getRelativeTime(-42) },
  });
  await app.open({ user });
  await waitForText(page, t('sessions:bar.stop'));
  await capture('bar-map');

  await editSessions(app, {
    charge,
    park: { state: 'failed', failedCommand: 'stop' },
  });
  await app.restart();
  await app.openTab(t('common:tabs.Transactions'));
  await waitForText(page, t('sessions:park.status.stopFailed'));
  await capture('bar-stop-failed');
});
