import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { signMessage } from '../../../../server/features/people/payments/protocol';
import { device, restart, sees, seesNo, setOnline, signIn, tap } from '../../../testing/phone';
import { PAYMENT_SECRET, openLeague } from '../../../testing/standIn';

const paymentPage = () => waitFor(() => screen.UNSAFE_getByType('WebView'));
const orderOn = page => Object.fromEntries(new URL(page.props.source.uri).searchParams);
const sendBack = page => fireEvent(page, 'navigationStateChange', { url: orderOn(page).returnUrl });

const confirm = (f, { reference, amountCents, currency }, result) =>
  f.guest.post(
    '/payments/confirm',
    signMessage(PAYMENT_SECRET, 'confirmation', {
      reference,
      amountCents: Number(amountCents),
      currency,
      result,
    }),
  );

/** Does what the federation's payment page does. */
async function endPayment(f, result) {
  const page = await paymentPage();
  await confirm(f, orderOn(page), result);
  sendBack(page);
}

async function openRenewal() {
  const f = await openLeague();
  await f.staff.put('/staff/fees/player', { amountCents: 4500 });
  await f.license(f.player, 10);
  await signIn(f, f.player);
  await tap('Profile', /License renewal due/, 'Renew');
  await sees('€45.00');
  return f;
}

test('renewal payment: the notice leads to an invoice, and paying it makes the license active', async () => {
  const f = await openRenewal();
  await tap('Pay');
  await endPayment(f, 'paid');
  expect(
    await within(screen.getByTestId('paid-invoices')).findByText('Player license 2028'),
  ).toBeOnTheScreen();
  await tap('Back');
  await sees('Active', '20 Mar 2028');

  await tap('Download certificate', 'Save PDF');
  await waitFor(() => expect(device.saved).toEqual([expect.stringMatching(/^%PDF/)]));
  await tap('Back', 'Back');
  await seesNo('License renewal due');
});

test('offline nothing is sent, and a closed or failed page leaves the invoice pending, with Retry', async () => {
  const f = await openRenewal();
  setOnline(false);
  await tap('Pay');
  await sees(/Connection needed/);
  expect(await f.calls('POST /invoices')).toEqual([]);

  setOnline(true);
  await tap('Pay', 'Close', 'Retry');
  await endPayment(f, 'failed');
  await sees(/payment failed.*still pending/, 'Retry', 'Nothing has been paid yet.');
});

test('a member with no invoices is told so', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await tap('Profile', 'My Payments');
  expect(await screen.findByText('No invoices')).toBeOnTheScreen();
});

test('a slow confirmation is waited for, also after a restart, and paying again is questioned', async () => {
  const f = await openRenewal();
  await tap('Pay');
  const page = await paymentPage();
  const order = orderOn(page);
  sendBack(page);
  await sees('Waiting for confirmation');

  await restart();
  await tap(/^Pay an invoice/, 'Retry');
  await sees('Waiting for confirmation', /charged twice/);
  await confirm(f, order, 'paid');
  await sees('Nothing to pay.');
  expect(await f.calls('POST /invoices')).toHaveLength(1);
});
