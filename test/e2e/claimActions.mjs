import { randomUUID } from 'node:crypto';

let receiptPhoto;

/** The seeded parking receipt of € 12.50, as a file for the camera or the photo picker. */
async function getReceiptPhoto(backend) {
  if (!receiptPhoto) {
    const { api } = await backend.getSeededUser('driver');
    const { items } = await api.get('/claims');
    const { receiptUri } = items.find(claim => claim.category === 'parking');
    const buffer = await api.get(receiptUri, { responseType: 'arraybuffer' });
    receiptPhoto = { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer };
  }
  return receiptPhoto;
}

/** Returns the Amsterdam date `dayOffset` days from today, as `YYYY-MM-DD`. */
export function getClaimDate(dayOffset = 0) {
  const date = new Date(
    new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Amsterdam' }),
  );
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return date.toISOString().slice(0, 10);
}

export async function createSubmittedClaim(backend, user, fields) {
  const { id } = await user.api.post('/claims', {
    amountCents: 1250,
    date: getClaimDate(),
    category: 'parking',
    idempotencyKey: randomUUID(),
    ...fields,
  });
  const form = new FormData();
  form.append('file', new Blob([(await getReceiptPhoto(backend)).buffer]));
  return user.api.post(`/claims/${id}/receipt`, form);
}

/** The Playwright fixture `expenses`, which operates the Expenses tab. */
export function provideExpenses({ app, backend, page, t }, provide) {
  const getButton = key =>
    page.getByRole('button', { name: t(key), exact: true });
  const enterAmount = amount =>
    page.getByLabel(t('claims:form.amount')).fill(amount);

  async function photographReceipt(photo) {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton('claims:newClaim').click();
    await (
      await fileChooser
    ).setFiles(photo ?? (await getReceiptPhoto(backend)));
  }

  return provide({
    getButton,
    enterAmount,
    photographReceipt,
    getRow: statusKey =>
      page.getByRole('button', { name: `, ${t(`claims:${statusKey}`)},` }),

    async open(user) {
      await app.open({ user });
      await app.openTab(t('common:tabs.Expenses'));
    },

    async fillNewClaim({ amount = '12.50', category = 'parking', photo } = {}) {
      await photographReceipt(photo);
      await enterAmount(amount);
      await page
        .getByRole('radio', { name: t(`claims:categories.${category}`) })
        .click();
    },

    async selectDate(date) {
      await page
        .getByRole('button', { name: `${t('claims:form.date')},` })
        .click();
      await page.getByTestId('date-picker').fill(date);
    },
  });
}
