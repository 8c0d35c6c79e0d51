import { useList } from '../../api/hooks';
import { listInvoices } from './endpoints';
import { useConfirmations } from './useConfirmations';

/** The read of all the user's invoices, which follows any payment that is awaited. */
export function useInvoices() {
  const read = useList(listInvoices, undefined, { whole: true });
  useConfirmations(read);
  return read;
}

/** The invoices' refunds of one status, each with its `invoice`. A copy saved by an earlier version lists none. */
export const refundsOf = (invoices, status) =>
  invoices
    .flatMap(invoice => (invoice.refunds ?? []).map(refund => ({ ...refund, invoice })))
    .filter(refund => refund.status === status);
