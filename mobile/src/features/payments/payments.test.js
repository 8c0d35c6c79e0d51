import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { signMessage } from '../../../../server/features/people/payments/protocol';
import {
  controls,
  device,
  restart,
  sees,
  seesNo,
  setOnline,
  signIn,
  tap,
} from '../../../testing/phone';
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

test('offline nothing is sent, and a failed payment leaves the invoice pending, with a Retry that asks nothing', async () => {
  const f = await openRenewal();
  setOnline(false);
  await tap('Pay');
  await sees(/Connection needed/);
  expect(await f.calls('POST /invoices')).toEqual([]);

  setOnline(true);
  await tap('Pay');
  await endPayment(f, 'failed');
  await sees(/payment failed.*still pending/, 'Nothing has been paid yet.');
  await tap('Retry');
  await endPayment(f, 'paid');
  await sees('Nothing to pay.');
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
  await tap(/^Waiting for confirmation/, 'Retry');
  await sees('Waiting for confirmation', /charged twice/);
  await confirm(f, order, 'paid');
  await sees('Nothing to pay.');
  expect(await f.calls('POST /invoices')).toHaveLength(1);
});

async function payAndClose() {
  await tap('Pay');
  const order = orderOn(await paymentPage());
  await tap('Close');
  await sees('Waiting for confirmation');
  return order;
}

test('a page closed early is questioned, and a second payment shows as a refund, due and then given', async () => {
  const f = await openRenewal();
  const first = await payAndClose();
  await tap('Retry');
  await sees(/charged twice/);
  await tap('Start a new payment');
  await endPayment(f, 'paid');
  await sees('Nothing to pay.');

  await confirm(f, first, 'paid');
  await restart();
  await tap(/^Refund due/);
  await sees(/This was paid twice/);
  await f.staff.post(`/staff/refunds/${first.reference}/done`);
  await restart();
  await tap('Profile', 'My Payments');
  await sees('Refunded on 10 Mar 2027');
  await seesNo('Refund due');
});

test('an attempt that has had no answer for days is still questioned', async () => {
  const f = await openRenewal();
  await payAndClose();
  await f.setClock(f.inDays(2));
  await restart();
  await tap(/^Payment not confirmed/, 'Retry');
  await sees(/Your bank has not answered/, /charged twice/);
  await tap('Cancel');
  await seesNo(/charged twice/);
  expect(await f.calls('POST /invoices')).toHaveLength(1);
});

test("a screen that does not know of another phone's attempt asks the question too", async () => {
  const f = await openRenewal();
  const [{ id }] = await f.player.list('/me/invoices');
  await f.player.post(`/invoices/${id}/pay`);
  await tap('Pay');
  await sees(/Another payment.*charged twice/);
  expect(screen.UNSAFE_queryByType('WebView')).toBeNull();
  await tap('Start a new payment');
  await endPayment(f, 'paid');
  await sees('Nothing to pay.');
});

test('Home and License ask for no payment while one is awaited, and do again once it fails', async () => {
  const f = await openRenewal();
  const order = await payAndClose();
  await tap('Back');
  await sees('Waiting for confirmation');
  expect(controls('Renew')).toEqual([]);

  await tap('Back', 'Home');
  await sees('Waiting for confirmation');
  await seesNo(/Pay an invoice|License renewal due/);
  await confirm(f, order, 'failed');
  await sees('Pay an invoice', 'License renewal due');
  await seesNo('Waiting for confirmation');
});

test('a payment for an invoice that was cancelled shows as a refund', async () => {
  const f = await openRenewal();
  const order = await payAndClose();
  const [{ id }] = await f.player.list('/me/invoices');
  await f.staff.post(`/staff/invoices/${id}/cancel`);
  await confirm(f, order, 'paid');
  await restart();
  await tap(/^Refund due/);
  await sees(/You paid an invoice that was cancelled/);
});
