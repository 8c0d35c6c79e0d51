import { t } from '@pelota/rules/language';

export default {
  'competition.delegatesReport': ({ name }) => [
    t('The teams report'),
    t('{{name}}: where a match has no referee, a delegate of either team reports its result.', {
      name,
    }),
  ],
  'competition.officialsReport': ({ name }) => [
    t('The teams no longer report'),
    t('{{name}}: only appointed officials report its results from now on.', { name }),
  ],
  'table.changed': ({ name }) => [
    t('New table rules'),
    t('The points or tiebreaks of {{name}} have changed. Check your place.', { name }),
  ],
  'table.moves': ({ name }) => [
    t('New table rules'),
    t('The places that go up or down from {{name}} have changed.', { name }),
  ],
};
