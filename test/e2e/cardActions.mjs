import { findLocation, openLocation } from './mapActions.mjs';

/** From the map, opens Pay with card for the nearest location that `user`'s policy allows. */
export async function openPayWithCard({ page, t, user }) {
  await openLocation(page, await findLocation(user));
  await page.getByRole('button', { name: t('map:detail.payWithCard') }).click();
}
