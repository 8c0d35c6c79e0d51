// The words for values that several of the office's pages and files show.
import { messages } from '@pelota/rules/language';
import { ROLE_TITLES } from '@pelota/rules/text/terms';

export const VALIDATION_TITLES = messages({
  pending: 'Pending|member',
  validated: 'Validated|member',
  rejected: 'Rejected|member',
});

export const INVOICE_STATUS_TITLES = messages({
  pending: 'Pending|invoice',
  paid: 'Paid|invoice',
  cancelled: 'Cancelled|invoice',
});

export const RECEIPT_STATUS_TITLES = messages({
  issued: 'Issued|receipt',
  signed: 'Signed|receipt',
  paid: 'Paid|receipt',
});

export const ISSUER_TITLES = messages({ federation: 'Federation', club: 'Club' });

export const issuerOf = receipt => receipt.clubName ?? ISSUER_TITLES[receipt.issuer];

export const GENDER_TITLES = messages({
  open: 'Open|to any gender',
  men: 'Men',
  women: 'Women',
  mixed: 'Mixed',
});

export const roleList = ({ roles }) => roles.map(role => ROLE_TITLES[role]).join(', ');
