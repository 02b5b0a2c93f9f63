import { getMarkers, openLocation } from '../../../test/e2e/mapActions.mjs';
import {
  findCharger,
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

scene('charge', async ({ app, capture, page, t, user }) => {
  await app.open({ user });
  await expect(getMarkers(page, '€').first()).toBeVisible();
  await capture('map');

  await openLocation(page, await findCharger(user));
  await expect(
    page.getByText(t('common:budget.leftByService.charge')),
  ).toBeVisible();
  await capture('charger');

  const { id } = await startSession(user, 'charge');
  await editSessions(app, {
    charge: { ...CHARGING_METER, startedAt: getRelativeTime(-18.5) },
  });
  await app.restart({ link: `ritpas://sessions/${id}` });
  await expect(page.getByText(t('sessions:budgetAfter'))).toBeVisible();
  await capture('session');
});

scene('history', async ({ app, backend, capture, page, t }) => {
  await app.open({ user: await backend.getSeededUser('driver') });
  await app.openTab(t('common:tabs.Transactions'));
  await expect(
    page
      .getByTestId('transaction-list')
      .getByRole('button', { name: '€' })
      .first(),
  ).toBeVisible();
  await capture('transactions');

  await app.openTab(t('common:tabs.Card'));
  await expect(page.getByText(t('card:report.title'))).toBeVisible();
  await capture('card');
});
