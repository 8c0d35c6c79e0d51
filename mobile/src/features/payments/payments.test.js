import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { signMessage } from '../../../../server/features/people/payments/protocol';
import { device, sees, seesNo, setOnline, signIn, tap } from '../../../testing/phone';
import { PAYMENT_SECRET, openLeague } from '../../../testing/standIn';

/** Does what the federation's payment page does. */
async function endPayment(f, result) {
  const page = await waitFor(() => screen.UNSAFE_getByType('WebView'));
  const { reference, amountCents, currency, returnUrl } = Object.fromEntries(
    new URL(page.props.source.uri).searchParams,
  );
  await f.guest.post(
    '/payments/confirm',
    signMessage(PAYMENT_SECRET, 'confirmation', {
      reference,
      amountCents: Number(amountCents),
      currency,
      result,
    }),
  );
  fireEvent(page, 'navigationStateChange', { url: returnUrl });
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
  await sees(/still pending/, 'Retry', 'Nothing has been paid yet.');
});

test('a member with no invoices is told so', async () => {
  const f = await openLeague();
  await signIn(f, f.player);
  await tap('Profile', 'My Payments');
  expect(await screen.findByText('No invoices')).toBeOnTheScreen();
});
