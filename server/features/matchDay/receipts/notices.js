import { t } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';

export default {
  'receipt.issued': ({ amountCents }) => [
    t('New receipt'),
    t('Sign it to be paid {{amount}}.', { amount: showEuros(amountCents) }),
  ],
};
