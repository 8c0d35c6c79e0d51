import { t } from '@pelota/rules/language';

const MARKS = {
  court: () => t('The court is booked twice.'),
  team: team => t('{{team}} is booked twice.', { team }),
  official: name => t('{{name}} is booked twice.', { name }),
  unavailable: name => t('{{name}} is unavailable.', { name }),
  noReferee: () => t('No main referee.'),
};

export const markLine = ({ kind, name }) => MARKS[kind](name);
