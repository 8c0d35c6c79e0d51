import { subMinutes } from 'date-fns/subMinutes';
import { among } from '../../../db/rows.js';
import { listInvoices } from './invoices.js';

/** A card payment of which nothing is heard for this long is taken to have been given up. */
const MINUTES_AWAITED = 30;

function paymentState(attempt, now) {
  if (attempt?.outcome === 'failed') return 'failed';
  return attempt?.startedAt > subMinutes(now, MINUTES_AWAITED).toISOString() ? 'unconfirmed' : null;
}

/** The caller's invoices. A pending one says in `payment` how its latest card payment stands. */
export async function listOwnInvoices({ db, user, now }, filters) {
  const page = await listInvoices(db, { ...filters, userId: user.id });
  const pendingIds = page.items.filter(({ status }) => status === 'pending').map(({ id }) => id);
  const attempts = await db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where(among('invoiceId', pendingIds))
    .orderBy('ordinal')
    .orderBy('startedAt')
    .execute();
  const latest = new Map(attempts.map(attempt => [attempt.invoiceId, attempt]));
  return {
    ...page,
    items: page.items.map(item => ({ ...item, payment: paymentState(latest.get(item.id), now) })),
  };
}
