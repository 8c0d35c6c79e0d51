import { t } from '@pelota/rules/language';
import { RULING_TITLES, describeRuling } from '@pelota/rules/rulings';
import { nameDeletedTeams } from './deletedTeams.js';

const describe = ruling => describeRuling(nameDeletedTeams(ruling));

export default {
  'ruling.made': ruling => [RULING_TITLES[ruling.kind], `${describe(ruling)} ${ruling.reason}`],
  'ruling.revoked': ruling => [
    t('Ruling revoked'),
    t('This no longer holds: {{ruling}} {{reason}}', {
      ruling: describe(ruling),
      reason: ruling.reason,
    }),
  ],
};
