import { RULING_TITLES, describeRuling } from '@pelota/rules/rulings';

export default {
  'ruling.made': ruling => [
    RULING_TITLES[ruling.kind],
    `${describeRuling(ruling)} ${ruling.reason}`,
  ],
  'ruling.revoked': ruling => [
    'Ruling revoked',
    `This no longer holds: ${describeRuling(ruling)} ${ruling.reason}`,
  ],
};
