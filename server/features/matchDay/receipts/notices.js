import { t, tn } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { showDay } from '../../../services/calendar.js';

const daysOf = ({ from, to }) => ({ from: showDay(from), to: showDay(to) });

export default {
  'receipt.issued': ({ amountCents }) => [
    t('New receipt'),
    t('Sign it to be paid {{amount}}.', { amount: showEuros(amountCents) }),
  ],
  'receipts.issued': ({ count, amountCents, ...period }) => [
    tn(count, '{{count}} new receipt', '{{count}} new receipts'),
    t('Sign to be paid {{amount}} for your matches ({{from}} – {{to}}).', {
      ...daysOf(period),
      amount: showEuros(count * amountCents),
    }),
  ],
  'receipts.withdrawn': ({ count, ...period }) => [
    tn(count, '{{count}} receipt withdrawn', '{{count}} receipts withdrawn'),
    t(
      'The federation has withdrawn what you had not yet signed for your matches ({{from}} – {{to}}).',
      daysOf(period),
    ),
  ],
};
