import { t } from '@pelota/rules/language';

export default {
  'table.changed': ({ name }) => [
    t('New table rules'),
    t('The points or tiebreaks of {{name}} have changed. Check your place.', { name }),
  ],
};
