import { t, tn } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { useWatch } from 'react-hook-form';
import { useList } from '../../api.js';
import { Select } from '../../components/fields.jsx';
import { Action } from '../../components/Form.jsx';
import { showDay } from '../../time.js';
import { receiptsLine } from './IssuePeriod.jsx';

const titleOf = ({ from, to, amountCents, unsignedCount }) =>
  `${showDay(from)} – ${showDay(to)} · ${receiptsLine(unsignedCount)} × ${showEuros(amountCents)}`;

function Staying({ batches }) {
  const id = useWatch({ name: 'id' });
  const signedCount = batches.find(batch => batch.id === id)?.signedCount;
  return (
    signedCount > 0 && (
      <p className="warning">
        {tn(
          signedCount,
          '{{count}} more is already signed, and stays as it is.',
          '{{count}} more are already signed, and stay as they are.|receipts',
        )}
      </p>
    )
  );
}

/** Offered while a period's receipts are not all signed. */
export function WithdrawPeriod({ onDone }) {
  const { data: batches = [] } = useList('/staff/receipt-batches', {}, { whole: true });
  if (!batches.length) return null;
  return (
    <Action
      name={t('Withdraw a period')}
      button={t('Withdraw receipts')}
      initial={{ id: batches[0].id }}
      submit={({ id }, send) => send(`POST /staff/receipt-batches/${id}/withdraw`)}
      onDone={onDone}
    >
      <p>
        {t(
          'For a wrong amount or the wrong days. The unsigned receipts are deleted and their referees are told. You can then issue them again.',
        )}
      </p>
      <Select
        name="id"
        label={t('Unsigned receipts')}
        options={batches.map(batch => [batch.id, titleOf(batch)])}
      />
      <Staying batches={batches} />
    </Action>
  );
}
