import { fireEvent, screen } from '@testing-library/react-native';
import { createChargeToken, PRINTED_NUMBER } from '../fakeApi/cardRoutes';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { renderApp, triggerEvent } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

const HOME_ADDRESS = {
  address: 'Kerkstraat 4a',
  postalCode: '3581 RA',
  city: 'Utrecht',
};

function renderCardTab(chargeToken, services = ['charge']) {
  const api = createFakeApi();
  api.state.chargeToken = chargeToken;
  api.state.policy.services = services;
  return renderApp({ api, tab: 'Card' });
}

async function openHomeAddressForm({ address, postalCode, city }) {
  const app = await renderCardTab(createChargeToken('none'));
  await pressButton(app.user, 'Request');
  await pressControl(app.user, 'radio', /Home/);
  await app.user.paste(screen.getByLabelText('Street and number'), address);
  await app.user.paste(screen.getByLabelText('Postcode'), postalCode);
  await app.user.paste(screen.getByLabelText('Town or city'), city);
  return app;
}

async function openReportForm(overrides) {
  const app = await renderCardTab(createChargeToken('active', overrides));
  await pressButton(app.user, /Report lost or stolen/);
  return app;
}

async function activateToken(user, printedNumber) {
  await pressButton(user, 'Activate');
  await user.paste(screen.getByLabelText('Token number'), printedNumber);
  await pressButton(user, 'Activate token');
}

test('offers no token when the policy has no charging', async () => {
  await renderCardTab(createChargeToken('none'), ['fuel']);

  expect(screen.getByText('Block card')).toBeOnTheScreen();
  expect(screen.queryByText('Charge token')).not.toBeOnTheScreen();
});

test('keeps a token reportable after charging is turned off', async () => {
  await renderCardTab(createChargeToken('active'), ['fuel']);

  expect(screen.getByText('Report lost or stolen')).toBeOnTheScreen();
});

test.each([
  ['requested', 'We are preparing your token'],
  ['shipped', 'Sent to Stationsplein 12 on 8 January'],
  ['active', PRINTED_NUMBER],
])('shows a %s token without a Request button', async (state, expectedText) => {
  await renderCardTab(createChargeToken(state));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Request' }),
  ).not.toBeOnTheScreen();
});

describe('request', () => {
  test('accepts a home address as people type it', async () => {
    const { user } = await openHomeAddressForm({
      address: ' Kerkstraat 4a ',
      postalCode: '3581ra',
      city: 'Utrecht ',
    });

    await pressButton(user, 'Send my token');

    expect(
      await screen.findByText('To Kerkstraat 4a, Utrecht'),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ address: 'Kerkstraat' }, 'Enter the street and the house number.'],
    [{ postalCode: '3581' }, 'Enter a postcode such as 1234 AB.'],
    [{ city: ' ' }, 'Enter the town or city.'],
  ])('refuses a home address with %j', async (fields, expectedMessage) => {
    const { api, user } = await openHomeAddressForm({
      ...HOME_ADDRESS,
      ...fields,
    });

    await pressButton(user, 'Send my token');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(api.getRequests('requestChargeToken')).toEqual([]);
  });

  test('sends no home address once Work is chosen again', async () => {
    const { api, user } = await openHomeAddressForm(HOME_ADDRESS);

    await pressControl(user, 'radio', /Work/);
    await pressButton(user, 'Send my token');

    expect(api.getRequests('requestChargeToken')[0].body).toEqual({
      addressKind: 'company',
    });
  });

  test('asks before it discards a typed address', async () => {
    const { user } = await openHomeAddressForm(HOME_ADDRESS);

    await pressButton(user, 'Back');

    expect(screen.getByText('Leave this form?')).toBeOnTheScreen();
  });

  test('keeps the address and shows the reason of a refusal', async () => {
    const { api, user } = await openHomeAddressForm(HOME_ADDRESS);
    api.refuseOperation('requestChargeToken', {
      status: 422,
      code: 'charge_token_already_requested',
    });

    await pressButton(user, 'Send my token');

    expect(
      await screen.findByText(/already have a charge token/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('3581 RA');
  });
});

describe('activation', () => {
  test('activates the token with its printed number', async () => {
    const { user } = await renderCardTab(createChargeToken('shipped'));

    await activateToken(user, PRINTED_NUMBER);

    expect(await screen.findByText('Ready to charge')).toBeOnTheScreen();
  });

  test('closes the sheet when the reply is lost', async () => {
    const { api, user } = await renderCardTab(createChargeToken('shipped'));
    api.dropNextReply('activateChargeToken');

    await activateToken(user, PRINTED_NUMBER);

    expect(await screen.findByText('Ready to charge')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Token number')).not.toBeOnTheScreen();
  });

  test('says so when the number is wrong', async () => {
    const { user } = await renderCardTab(createChargeToken('shipped'));

    await activateToken(user, 'NL-RIT-999999');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /not the number/,
    );
  });
});

describe('report', () => {
  test('needs a reason', async () => {
    const { api, user } = await openReportForm();

    await pressButton(user, 'Block and replace');

    expect(screen.getByText('Choose lost or stolen.')).toBeOnTheScreen();
    expect(api.getRequests('reportChargeToken')).toEqual([]);
  });

  test('refuses a date in the future', async () => {
    const { api, user } = await openReportForm();
    await pressControl(user, 'radio', 'Lost');
    await pressButton(user, /Missing since/);
    await triggerEvent(() =>
      fireEvent(screen.getByTestId('date-picker'), 'change', '2027-01-11'),
    );

    await pressButton(user, 'Block and replace');

    expect(
      screen.getByText('The date cannot be in the future.'),
    ).toBeOnTheScreen();
    expect(api.getRequests('reportChargeToken')).toEqual([]);
  });

  test('sends the replacement to the previous home address', async () => {
    const { user } = await openReportForm({
      addressKind: 'home',
      deliveryAddress: HOME_ADDRESS,
    });

    await pressControl(user, 'radio', 'Lost');
    await pressButton(user, 'Block and replace');

    expect(
      await screen.findByText('To Kerkstraat 4a, Utrecht'),
    ).toBeOnTheScreen();
  });

  test('shows the replacement when the reply is lost', async () => {
    const { api, user } = await openReportForm();
    api.dropNextReply('reportChargeToken');

    await pressControl(user, 'radio', 'Lost');
    await pressButton(user, 'Block and replace');

    expect(await screen.findByText('Replacement requested')).toBeOnTheScreen();
  });

  test('cannot be sent while offline', async () => {
    const { api } = await openReportForm();

    await triggerEvent(() => api.setOffline(true));

    expect(
      screen.getByRole('button', { name: 'Block and replace' }),
    ).toBeDisabled();
  });
});
