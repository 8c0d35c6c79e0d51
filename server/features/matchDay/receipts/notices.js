import { showEuros } from '@pelota/rules/money';

export default {
  'receipt.issued': ({ amountCents }) => [
    'New receipt',
    `Sign it to be paid ${showEuros(amountCents)}.`,
  ],
};
